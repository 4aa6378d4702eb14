import { TaskEditorScreen } from '@app/modals/TaskEditorScreen';
import { taskTable } from '@entities/task/task';
import { drawDocument } from '@features/draw-card/drawState';
import { Celebration } from '@features/finish-task/Celebration';
import type { Area } from './area';

export const tasksArea: Area = {
    modals: { TaskEditor: () => TaskEditorScreen },
    startupTables: [taskTable, drawDocument],
    background: () => Celebration,
};
