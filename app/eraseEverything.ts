import { currentToast } from '@shared/lib/feedback/toast';
import { relaunch } from '@shared/lib/relaunch';
import { store } from '@shared/lib/storage/instance';
import { createContext } from 'react';
import type { Area } from './areas/area';

/** Screens are part of the areas, so the one that deletes everything is handed them and can't import them. */
export const AreasContext = createContext<Area[]>([]);

export async function eraseEverything(areas: Area[]): Promise<void> {
    // An Undo still on screen would bring a record back.
    currentToast.set(undefined);
    await store.wipe();
    try {
        await Promise.all(areas.map(area => area.erase?.()));
    } finally {
        relaunch();
    }
}
