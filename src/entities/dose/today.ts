import { HOUR } from '@shared/lib/time/day';
import { todayAt, type Moment } from '@shared/lib/time/zone';
import { MISSED_AFTER, type Dose } from './dose';

const EARLY = 2 * HOUR;

export const isEarly = (dose: Dose, now: number): boolean => dose.scheduledAt - now > EARLY;

/** Today's doses and last night's. One of last night's keeps its row once logged, so the rows below don't move up. */
export function shownToday(doses: readonly Dose[], at: Moment): Dose[] {
    const today = todayAt(at);
    const lingers = ({ loggedAt, scheduledAt }: Dose): boolean =>
        at.now - scheduledAt < MISSED_AFTER && (loggedAt === undefined || at.now - loggedAt < 2 * HOUR);
    return doses.filter(dose => dose.day === today || (dose.day < today && lingers(dose)));
}

/**
 * The pending dose nearest to now, and the due ones before it. A dose is never offered once a later one of the same
 * medication has been logged, because that would read as a prompt for a second dose.
 */
export function nextAndOlder(doses: readonly Dose[], now: number): { next?: Dose; older: Dose[] } {
    const pending = doses.filter(dose => dose.state === 'pending');
    const isOvertaken = (dose: Dose): boolean =>
        doses.some(
            later =>
                later.medicationId === dose.medicationId &&
                later.loggedAt !== undefined &&
                later.scheduledAt > dose.scheduledAt
        );
    const distance = (dose: Dose): number => Math.abs(dose.scheduledAt - now);
    const next = pending
        .filter(dose => dose.scheduledAt > now || !isOvertaken(dose))
        .sort((a, b) => distance(a) - distance(b))
        .at(0);
    return { next, older: pending.filter(dose => dose !== next && dose.scheduledAt <= now) };
}
