import { defineDocument } from '@shared/lib/storage/table';
import type { Transaction } from '@shared/lib/storage/transaction';
import * as v from 'valibot';

const total = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Totals of all that was ever earned, so none of them falls. */
export const companionDocument = defineDocument(
    'companion',
    v.object({ xp: total, carrots: total, tasksFinished: total }),
    { xp: 0, carrots: 0, tasksFinished: 0 }
);

export interface Reward {
    xp: number;
    carrots: number;
}

export async function rewardTask(tx: Transaction, minutes: number): Promise<Reward> {
    const { xp, carrots, tasksFinished } = await tx.value(companionDocument);
    tx.set(companionDocument, { xp: xp + minutes, carrots: carrots + 1, tasksFinished: tasksFinished + 1 });
    return { xp: minutes, carrots: 1 };
}

/** Level L takes 100·L xp to leave. `share` is how much of that is done. */
export function levelAt(xp: number): { level: number; share: number } {
    const level = Math.floor((1 + Math.sqrt(1 + (8 * xp) / 100)) / 2);
    return { level, share: (xp - 50 * level * (level - 1)) / (100 * level) };
}
