import { HOUR, MINUTE, SECOND } from '@shared/lib/time/day';
import { at } from '@test/support/moments';
import fc from 'fast-check';
import { timerAlerts } from './alerts';
import { anchored, elapsedAt, lengthOf, paused, phaseAt, resumed, singlePlan, started } from './session';
import { timerDocument } from './timer';

const { now: start, zone } = at('2027-05-04 09:00', 'Europe/Berlin');
const alertMinutes = (session, now, inZone = zone) =>
    timerAlerts({ ...timerDocument.initial, session }, { now, zone: inZone }).map(
        ({ fireAt }) => (fireAt - start) / MINUTE
    );

test('T3: a pause holds the time and has no alert', () => {
    const session = paused(started(singlePlan(10), start), start + 220 * SECOND);
    expect(elapsedAt(session, start + HOUR)).toBe(220 * SECOND);
    expect(alertMinutes(session, start + HOUR)).toEqual([]);
    expect(alertMinutes(resumed(session, start + HOUR), start + HOUR)[0]).toBeCloseTo(60 + 380 / 60);
});

test('T5: however the clock jumps, what has run never shrinks or passes the length', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: -2 * HOUR, max: MINUTE })), jumps => {
            let session = started(singlePlan(10), start);
            let now = start;
            for (const jump of jumps) {
                const before = elapsedAt(session, now);
                session = anchored(session, now, now + jump);
                now += jump;
                expect(elapsedAt(session, now)).toBe(Math.min(before + Math.max(0, jump), 10 * MINUTE));
            }
        })
    );
});

test('T5: a time-zone change does nothing', () =>
    expect(alertMinutes(started(singlePlan(10), start), start + MINUTE, 'Asia/Tokyo')).toEqual([10]));

test('T9: Pomodoro alternates, ends on a focus, and has an alert at each boundary ahead', () => {
    const plan = { focusMinutes: 25, breakMinutes: 5, cycles: 4 };
    expect(phaseAt(plan, 25 * MINUTE)).toMatchObject({ kind: 'break', cycle: 1 });
    expect(phaseAt(plan, 62 * MINUTE)).toMatchObject({ kind: 'focus', cycle: 3, end: 85 * MINUTE });
    expect(phaseAt(plan, lengthOf(plan))).toMatchObject({ kind: 'focus', cycle: 4, end: 115 * MINUTE });
    expect(alertMinutes(started(plan, start), start)).toEqual([25, 30, 55, 60, 85, 90, 115]);
    expect(alertMinutes(started(plan, start), start + 62 * MINUTE)).toEqual([85, 90, 115]);
});
