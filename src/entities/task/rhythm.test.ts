import { daysFrom, HOUR, shiftDay, weekdayOf } from '@shared/lib/time/day';
import { at } from '@test/support/moments';
import fc from 'fast-check';
import { choreDay, finished, firstReadyDay, isReady, rested, withRepeat, type Repeat } from './rhythm';
import type { Task } from './task';

const every = (days: number): Repeat => ({ kind: 'days', days });
const TUESDAYS: Repeat = { kind: 'weekdays', weekdays: [2] };
const chore = (repeat: Repeat, readyOn = '2027-05-01'): Task => ({
    id: 'c',
    title: 'Dishes',
    minutes: 5,
    steps: [],
    status: 'open',
    repeat,
    readyOn,
    createdAt: 0,
});

test('C1: a weekly chore left for 22 days is cleared by one completion', () => {
    expect(isReady(chore(every(7)), '2027-05-23')).toBe(true);
    const done = finished(chore(every(7)), '2027-05-23');
    expect(daysFrom('2027-05-23', '2027-05-30').filter(day => isReady(done, day))).toEqual(['2027-05-30']);
});

test('C3: the interval counts from when it was done, late or early', () => {
    expect(finished(chore(every(7), '2027-05-07'), '2027-05-12').readyOn).toBe('2027-05-19');
    expect(finished(chore(every(7), '2027-05-07'), '2027-05-04').readyOn).toBe('2027-05-11');
});

test('C4: a missed Tuesday lapses until the next', () => {
    expect(firstReadyDay(TUESDAYS, '2027-05-01')).toBe('2027-05-04');
    expect(daysFrom('2027-05-05', '2027-05-11').filter(day => isReady(chore(TUESDAYS), day))).toEqual(['2027-05-11']);
});

test('C5: a chore comes back with nothing ticked', () => {
    const steps = ['a', 'b', 'c'].map(id => ({ id, text: id, done: true }));
    expect(finished({ ...chore(every(2)), steps }, '2027-05-04').steps.map(step => step.done)).toEqual([
        false,
        false,
        false,
    ]);
});

test('C6: 00:40 on Saturday counts for Friday', () => {
    const done = finished(chore(every(1)), choreDay(at('2027-05-08 00:40')));
    expect(done.lastDoneOn).toBe('2027-05-07');
    expect(isReady(done, choreDay(at('2027-05-08 03:59')))).toBe(false);
    expect(isReady(done, choreDay(at('2027-05-08 04:00')))).toBe(true);
});

test('C9: "Doesn\'t need it" rests one interval and does not count as done', () => {
    expect(rested(chore(every(7)), '2027-05-04')).toEqual({ ...chore(every(7)), readyOn: '2027-05-11' });
    expect(rested(chore(TUESDAYS), '2027-05-04').readyOn).toBe('2027-05-11');
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
    'C11: a daily chore is ready once each day of a year in %s',
    zone => {
        let daily = chore(every(1), '2027-01-01');
        const doneOn: string[] = [];
        const end = at('2028-01-01 04:00', zone).now;
        for (let { now } = at('2027-01-01 04:00', zone); now < end; now += HOUR) {
            const day = choreDay({ now, zone });
            if (!isReady(daily, day)) continue;
            doneOn.push(day);
            daily = finished(daily, day);
        }
        expect(doneOn).toEqual(daysFrom('2027-01-01', '2027-12-31'));
    }
);

test('filling in an earlier day leaves the return date alone', () => {
    const done = finished(chore(every(7)), '2027-05-04');
    expect(finished(done, '2027-05-03')).toEqual(done);
});

test('a changed rhythm counts from the last time, and an unchanged one keeps its date', () => {
    const done = finished(chore(every(7)), '2027-05-04');
    expect(withRepeat(done, every(3), '2027-05-05').readyOn).toBe('2027-05-07');
    expect(withRepeat(done, every(7), '2027-05-05')).toBe(done);
});

test('over a year with gaps, a chore is ready exactly when its rhythm says', () => {
    const repeats = fc.oneof(
        fc.integer({ min: 1, max: 40 }).map(every),
        fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }).map((weekdays): Repeat => ({ kind: 'weekdays', weekdays }))
    );
    const visits = fc.array(fc.tuple(fc.integer({ min: 0, max: 12 }), fc.boolean()), { minLength: 60, maxLength: 80 });
    fc.assert(
        fc.property(repeats, visits, (repeat, gaps) => {
            let day = '2027-01-01';
            let task = chore(repeat, day);
            let last = '2000-01-01';
            for (const [gap, doesIt] of gaps) {
                day = shiftDay(day, gap);
                const due =
                    repeat.kind === 'days'
                        ? day >= shiftDay(last, repeat.days)
                        : day > last && repeat.weekdays.includes(weekdayOf(day));
                expect(isReady(task, day)).toBe(due);
                if (doesIt) task = finished(task, (last = day));
            }
        })
    );
});
