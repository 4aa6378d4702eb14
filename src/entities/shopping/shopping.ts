import { defineCollection } from '@shared/lib/storage/table';
import { instantSchema } from '@shared/lib/time/day';
import * as v from 'valibot';

export const MAX_ITEM_LENGTH = 120;

const itemSchema = v.object({
    id: v.string(),
    text: v.pipe(v.string(), v.nonEmpty()),
    checked: v.boolean(),
    createdAt: instantSchema,
});

export type ShoppingItem = v.InferOutput<typeof itemSchema>;

export const shoppingTable = defineCollection('shopping', itemSchema, 8);
