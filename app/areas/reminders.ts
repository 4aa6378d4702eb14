import { eraseReminders } from '@features/plan-reminders/planner';
import { preferencesDocument } from '@features/plan-reminders/preferences';
import { ReminderPlanner } from '@features/plan-reminders/ReminderPlanner';
import { HistoryScreen } from '@app/modals/HistoryScreen';
import type { Area } from './area';

export const remindersArea: Area = {
    pages: { History: () => HistoryScreen },
    startupTables: [preferencesDocument],
    background: () => ReminderPlanner,
    erase: eraseReminders,
};
