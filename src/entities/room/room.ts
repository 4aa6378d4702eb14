import { defineCollection } from '@shared/lib/storage/table';
import * as v from 'valibot';

export const ROOM_ICONS = [
    'home',
    'coffee',
    'droplet',
    'moon',
    'tv',
    'key',
    'monitor',
    'wind',
    'sun',
    'truck',
    'archive',
    'smile',
    'book-open',
    'tool',
    'heart',
    'music',
] as const;

export type RoomIcon = (typeof ROOM_ICONS)[number];

const roomSchema = v.object({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    icon: v.picklist(ROOM_ICONS),
    order: v.pipe(v.number(), v.integer()),
    /** The starter room that it began as, so that its ideas still fit after a rename. */
    starter: v.optional(v.string()),
});

export type Room = v.InferOutput<typeof roomSchema>;

export const roomTable = defineCollection('rooms', roomSchema);

export const inOrder = (rooms: readonly Room[]): Room[] => [...rooms].sort((a, b) => a.order - b.order);
