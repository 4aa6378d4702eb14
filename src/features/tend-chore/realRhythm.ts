import { MAX_REPEAT_DAYS } from '@entities/task/rhythm';
import type { Task } from '@entities/task/task';
import { clamp, median } from '@shared/lib/list';
import { daysBetween, type Day } from '@shared/lib/time/day';

const GAPS = 4;
const TOLERANCE = 0.25;

/** The interval to offer, when the last few gaps all differ the same way. One holiday isn't enough. */
export function rhythmToOffer({ repeat, rhythmOffered }: Task, newestFirst: readonly Day[]): number | undefined {
    if (repeat?.kind !== 'days' || rhythmOffered || newestFirst.length <= GAPS) return undefined;
    const gaps = newestFirst.slice(1, GAPS + 1).map((day, index) => daysBetween(day, newestFirst[index] ?? day));
    const differs =
        gaps.every(gap => gap > repeat.days * (1 + TOLERANCE)) ||
        gaps.every(gap => gap < repeat.days * (1 - TOLERANCE));
    return differs ? clamp(Math.round(median(gaps) ?? repeat.days), 1, MAX_REPEAT_DAYS) : undefined;
}
