import { clamp } from '@shared/lib/list';
import type { Dose, DoseState } from './dose';

export type Tally = Record<DoseState | 'scheduled' | 'addedLater' | 'changedLater', number>;

/** Extra doses are never counted. */
export function tally(doses: readonly Dose[]): Tally {
    const counts = { scheduled: 0, taken: 0, skipped: 0, missed: 0, pending: 0, addedLater: 0, changedLater: 0 };
    for (const dose of doses) {
        if (dose.extra) continue;
        counts.scheduled++;
        counts[dose.state]++;
        if (dose.addedLater) counts.addedLater++;
        if (dose.firstAnswer) counts.changedLater++;
    }
    return counts;
}

/** Taken out of taken, skipped and missed, as a whole percentage. Only all is 100, and only none is 0. */
export function adherence({ taken, skipped, missed }: Pick<Tally, 'taken' | 'skipped' | 'missed'>): number | undefined {
    const settled = taken + skipped + missed;
    if (!settled) return undefined;
    return clamp(Math.round((taken / settled) * 100), taken ? 1 : 0, taken < settled ? 99 : 100);
}
