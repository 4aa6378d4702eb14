import { TrackerScreen } from '@app/modals/TrackerScreen';
import { ListsScreen } from '@app/tabs/ListsScreen';
import type { Area } from './area';

export const journalArea: Area = {
    tabs: { Lists: () => ListsScreen },
    pages: { Tracker: () => TrackerScreen },
};
