import fc from 'fast-check';
import { daysFrom, lastDayOf, monthsFrom, shiftDay, timeAt } from './day';
import { instantOf, wallClock } from './zone';

const utc = (day, time, zone) => new Date(instantOf(day, time, zone)).toISOString().slice(0, 16);

test('a time that the clocks skip moves forward, and one that happens twice is the first', () => {
    expect(wallClock(instantOf('2027-03-28', '02:30', 'Europe/Berlin'), 'Europe/Berlin').time).toBe('03:30');
    expect(utc('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30');
    expect(utc('2027-10-31', '03:00', 'Europe/Berlin')).toBe('2027-10-31T02:00');
    expect(utc('2027-03-14', '02:30', 'America/New_York')).toBe('2027-03-14T07:30');
    expect(utc('2027-11-07', '01:30', 'America/New_York')).toBe('2027-11-07T05:30');
});

test("the wall clock agrees with the system's, in any zone", () => {
    const zones = ['UTC', 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'America/Santiago'];
    const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
    fc.assert(
        fc.property(fc.constantFrom(...zones), instants, (timeZone, instant) => {
            const { day, time } = wallClock(instant, timeZone);
            expect(`${day} ${time}`).toBe(new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16));
            expect(wallClock(instantOf(day, time, timeZone), timeZone)).toEqual({ day, time });
        }),
        { numRuns: 500 }
    );
});

test('days and months are counted across their ends', () => {
    expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
    expect(lastDayOf('2028-02')).toBe('2028-02-29');
    expect(daysFrom('2027-01-02', '2027-01-01')).toEqual([]);
    expect(monthsFrom('2026-11-30', '2027-01-01')).toEqual(['2026-11', '2026-12', '2027-01']);
    expect(timeAt(-10)).toBe('23:50');
});
