import { defineCollection } from '@shared/lib/storage/table';
import { instantSchema } from '@shared/lib/time/day';
import * as v from 'valibot';

export const MAX_THOUGHT_LENGTH = 500;

const thoughtSchema = v.object({
    id: v.string(),
    text: v.pipe(v.string(), v.nonEmpty()),
    archived: v.boolean(),
    createdAt: instantSchema,
});

export type Thought = v.InferOutput<typeof thoughtSchema>;

export const thoughtTable = defineCollection('thoughts', thoughtSchema, 128);
