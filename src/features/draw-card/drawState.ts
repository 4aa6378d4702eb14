import { defineDocument } from '@shared/lib/storage/table';
import { daySchema } from '@shared/lib/time/day';
import * as v from 'valibot';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));

const drawSchema = v.object({
    /** The chore day that everything here, except `recent`, belongs to. */
    day: v.optional(daySchema),
    currentId: v.optional(v.string()),
    /** The card before the last Another. */
    previousId: v.optional(v.string()),
    /** The last three shown, newest first. */
    recent: v.array(v.string()),
    round: count,
    /** Hashes of the ids shown in this round: a quarter of the size to write on each tap. */
    seen: v.array(v.number()),
    /** Anothers in a row. */
    passes: count,
    notToday: v.array(v.string()),
    pinnedId: v.optional(v.string()),
    /** A resting chore was asked for. */
    anyway: v.optional(v.boolean()),
    maxMinutes: v.optional(v.number()),
    roomId: v.optional(v.string()),
});

export type DrawState = v.InferOutput<typeof drawSchema>;
export type Filters = Pick<DrawState, 'maxMinutes' | 'roomId'>;

export const NOTHING_DRAWN: DrawState = { recent: [], round: 0, seen: [], passes: 0, notToday: [] };

export const drawDocument = defineDocument('draw', drawSchema, NOTHING_DRAWN);
