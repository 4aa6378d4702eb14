import { TrackerScreen } from '@app/modals/TrackerScreen';
import { ListsScreen } from '@app/tabs/ListsScreen';
import { shoppingTable } from '@entities/shopping/shopping';
import { thoughtTable } from '@entities/thought/thought';
import { trackerLog, trackerTable } from '@entities/tracker/tracker';
import type { Area } from './area';

export const journalArea: Area = {
    tabs: { Lists: () => ListsScreen },
    pages: { Tracker: () => TrackerScreen },
    otherTables: () => [thoughtTable, shoppingTable, trackerTable, trackerLog],
};
