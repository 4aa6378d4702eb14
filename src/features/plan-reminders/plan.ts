import { doseTitle } from '@entities/dose/describeDose';
import type { Dose, DoseRecord } from '@entities/dose/dose';
import { describeLastTaken, lastTaken } from '@entities/dose/lastTaken';
import { groupBy } from '@shared/lib/list';
import type { Alert, Notice } from '@shared/lib/reminders/types';
import { DAY, MINUTE, type Instant } from '@shared/lib/time/day';
import { formatTime } from '@shared/lib/time/format';
import { wallClock, type Moment } from '@shared/lib/time/zone';
import type { TFunction } from 'i18next';
import { SNOOZE, type Preferences } from './preferences';

export const DAYS_AHEAD = 7;
/** iOS drops whatever goes beyond this. */
const MAX_PENDING = 64;
const MAX_TIMER_ALERTS = 32;
const UPKEEP_DAYS = 3;
const FOLLOW_UP_AFTER = 30 * MINUTE;

export interface PlanInput extends Preferences {
    doses: readonly Dose[];
    /** Recent answers, for "last taken". */
    records: readonly DoseRecord[];
    timer: readonly Alert[];
    /** Whether any medication has reminders on, even one that has no dose this week. */
    wantsReminders: boolean;
}

interface Ring {
    round: 'dose' | 'snooze' | 'follow-up';
    fireAt: Instant;
    doses: Dose[];
}

const soonestFirst = (a: { fireAt: Instant }, b: { fireAt: Instant }): number => a.fireAt - b.fireAt;

/** Doses that ring at the same time share a notification. */
const ringsOf = (round: Ring['round'], doses: Dose[], when: (dose: Dose) => Instant, now: Instant): Ring[] =>
    [...groupBy(doses, when)]
        .filter(([fireAt]) => fireAt > now)
        .map(([fireAt, together]) => ({ round, fireAt, doses: together }))
        .sort(soonestFirst);

function noticeOf({ round, fireAt, doses }: Ring, records: readonly DoseRecord[], zone: string, t: TFunction): Notice {
    const lines = doses.map(dose => {
        const last = lastTaken(records, dose.medicationId);
        return doseTitle(dose) + (last ? ` · ${describeLastTaken(last, wallClock(fireAt, zone).day, t)}` : '');
    });
    const time = formatTime(wallClock(Math.min(...doses.map(dose => dose.scheduledAt)), zone).time);
    return {
        id: `${round}/${fireAt}`,
        kind: 'dose',
        fireAt,
        // A locked screen may show the title, so names stay in the body.
        title: t(round === 'dose' ? 'reminders.first' : 'reminders.again', { time }),
        body: lines.join('\n'),
        doseIds: doses.map(dose => dose.id),
    };
}

const upkeepNotices = (from: Instant, t: TFunction): Notice[] =>
    Array.from({ length: UPKEEP_DAYS }, (_, day) => ({
        id: `upkeep/${day}`,
        kind: 'upkeep',
        fireAt: from + day * DAY,
        title: t('reminders.upkeep.title'),
        body: t('reminders.upkeep.body'),
        doseIds: [],
    }));

/** Everything that should be pending, soonest first. Room goes to the timer, then first reminders, then follow-ups. */
export function planNotices(input: PlanInput, { now, zone }: Moment, t: TFunction): Notice[] {
    const timer = input.timer
        .filter(alert => alert.fireAt > now)
        .sort(soonestFirst)
        .slice(0, MAX_TIMER_ALERTS)
        .map((alert): Notice => ({ ...alert, kind: 'timer', doseIds: [] }));
    const room = MAX_PENDING - UPKEEP_DAYS - timer.length;
    const horizon = now + DAYS_AHEAD * DAY;

    const waiting = input.doses.filter(dose => dose.remind && dose.state === 'pending');
    const snoozeOf = (dose: Dose): Instant => input.snoozedUntil[dose.id] ?? 0;
    const wanted = [
        ...ringsOf('dose', waiting, dose => dose.scheduledAt, now),
        ...ringsOf('snooze', waiting, snoozeOf, now),
    ].sort(soonestFirst);
    const firsts = wanted.filter(ring => ring.fireAt <= horizon).slice(0, room);
    // The app asks to be opened at the very time when the first reminder that didn't fit would have rung.
    const runsOutAt = wanted[firsts.length]?.fireAt ?? horizon + MINUTE;

    const followUpOf = (dose: Dose): Instant => dose.scheduledAt + FOLLOW_UP_AFTER;
    const toFollowUp = waiting.filter(
        dose => input.followUp && dose.scheduledAt < runsOutAt && snoozeOf(dose) + SNOOZE <= followUpOf(dose)
    );
    const followUps = ringsOf('follow-up', toFollowUp, followUpOf, now)
        .filter(ring => ring.fireAt < runsOutAt)
        .slice(0, room - firsts.length);

    return [
        ...timer,
        ...[...firsts, ...followUps].map(ring => noticeOf(ring, input.records, zone, t)),
        ...(input.wantsReminders ? upkeepNotices(runsOutAt, t) : []),
    ].sort(soonestFirst);
}
