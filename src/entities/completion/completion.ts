import { defineLog } from '@shared/lib/storage/table';
import { daySchema, type Day } from '@shared/lib/time/day';
import * as v from 'valibot';

// The title and minutes are copied, because the log outlives its task.
const completionSchema = v.object({
    id: v.string(),
    day: daySchema,
    taskId: v.string(),
    title: v.string(),
    minutes: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

export const completionLog = defineLog('completions', completionSchema);

/** A task is logged at most once a day. */
export const completionId = (day: Day, taskId: string): string => `${day}/${taskId}`;
