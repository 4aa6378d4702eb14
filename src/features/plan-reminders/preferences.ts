import { store } from '@shared/lib/storage/instance';
import { defineDocument } from '@shared/lib/storage/table';
import { moment } from '@shared/lib/time/clock';
import { instantSchema, MINUTE } from '@shared/lib/time/day';
import * as v from 'valibot';

export const SNOOZE = 10 * MINUTE;

const preferencesSchema = v.object({
    followUp: v.boolean(),
    /** When each dose that was put off rings again, by its id. Stored, so that a new plan keeps it. */
    snoozedUntil: v.record(v.string(), instantSchema),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const preferencesDocument = defineDocument<Preferences>('reminders', preferencesSchema, {
    followUp: true,
    snoozedUntil: {},
});

export const setFollowUp = (followUp: boolean): Promise<void> =>
    store.transact(async tx => tx.set(preferencesDocument, { ...(await tx.value(preferencesDocument)), followUp }));

export const snoozeDoses = (ids: readonly string[]): Promise<void> =>
    store.transact(async tx => {
        const { now } = moment();
        const preferences = await tx.value(preferencesDocument);
        const waiting = Object.entries(preferences.snoozedUntil).filter(([, until]) => until > now);
        const snoozedUntil = Object.fromEntries([...waiting, ...ids.map(id => [id, now + SNOOZE] as const)]);
        tx.set(preferencesDocument, { ...preferences, snoozedUntil });
    });
