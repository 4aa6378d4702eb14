import { store } from '@shared/lib/storage/instance';
import { defineDocument } from '@shared/lib/storage/table';
import { daySchema } from '@shared/lib/time/day';
import * as v from 'valibot';

export const MAX_NAME_LENGTH = 80;
export const MAX_QUESTIONS_LENGTH = 1500;

const optionsSchema = v.object({
    /** Medication ids. Kept this way round so that a new medication is in the report by itself. */
    leftOut: v.array(v.string()),
    name: v.string(),
    bornOn: v.optional(daySchema),
    questions: v.string(),
    appendix: v.boolean(),
    lastMadeOn: v.optional(daySchema),
});

export type ReportOptions = v.InferOutput<typeof optionsSchema>;

export const reportDocument = defineDocument<ReportOptions>('report', optionsSchema, {
    leftOut: [],
    name: '',
    questions: '',
    appendix: false,
});

export const changeReportOptions = (change: Partial<ReportOptions>): Promise<void> =>
    store.transact(async tx => tx.set(reportDocument, { ...(await tx.value(reportDocument)), ...change }));
