import { defineCollection, defineLog } from '@shared/lib/storage/table';
import { daySchema, instantSchema, timeOfDaySchema } from '@shared/lib/time/day';
import * as v from 'valibot';

export const MAX_TRACKER_NAME_LENGTH = 80;

const trackerSchema = v.object({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    /** The day of its latest event, kept here so that the list reads no history. */
    lastDoneOn: v.optional(daySchema),
    createdAt: instantSchema,
});

const eventSchema = v.object({ id: v.string(), trackerId: v.string(), day: daySchema, time: timeOfDaySchema });

export type Tracker = v.InferOutput<typeof trackerSchema>;
export type TrackerEvent = v.InferOutput<typeof eventSchema>;

export const trackerTable = defineCollection('trackers', trackerSchema, 4);
export const trackerLog = defineLog('trackerEvents', eventSchema);
