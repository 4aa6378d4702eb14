import { roomTable, type Room } from '@entities/room/room';
import { choreDay, rested } from '@entities/task/rhythm';
import { taskTable, type Task } from '@entities/task/task';
import { i18n } from '@shared/config/i18n';
import { showToast } from '@shared/lib/feedback/toast';
import { store } from '@shared/lib/storage/instance';
import type { Transaction } from '@shared/lib/storage/transaction';
import { moment } from '@shared/lib/time/clock';
import type { Day } from '@shared/lib/time/day';
import { another, pinned, settle, show, stepBack } from './draw';
import { drawDocument, type DrawState, type Filters } from './drawState';

export const NO_FILTERS: Filters = { maxMinutes: undefined, roomId: undefined };

/** Settles the stored state. A filter on a room that has been deleted goes with it. */
export function stateNow(stored: DrawState, tasks: readonly Task[], rooms: readonly Room[], day: Day): DrawState {
    const roomIsGone = stored.roomId && !rooms.some(room => room.id === stored.roomId);
    return settle(roomIsGone ? { ...stored, roomId: undefined } : stored, tasks, day);
}

const changeDraw = (change: (state: DrawState, tasks: readonly Task[], day: Day) => DrawState): Promise<void> =>
    store.transact(async tx => {
        const day = choreDay(moment());
        const tasks = await tx.rows(taskTable);
        const state = stateNow(await tx.value(drawDocument), tasks, await tx.rows(roomTable), day);
        tx.set(drawDocument, settle(change(state, tasks, day), tasks, day));
    });

export const keepCard = (): Promise<void> => changeDraw(state => state);
export const drawAnother = (): Promise<void> => changeDraw(another);
export const showPrevious = (): Promise<void> => changeDraw(stepBack);
export const drawOneAnyway = (): Promise<void> => changeDraw(state => ({ ...state, ...NO_FILTERS, anyway: true }));
export const setFilters = (filters: Filters): Promise<void> => changeDraw(state => ({ ...state, ...filters }));
export const pinTask = (taskId: string): Promise<void> => changeDraw(state => pinned(state, taskId));
export const unpinTask = (): Promise<void> => changeDraw(state => ({ ...state, pinnedId: undefined }));

export async function setAsideForToday(taskId: string): Promise<void> {
    await changeDraw(state => ({ ...state, anyway: false, notToday: [...state.notToday, taskId] }));
    showToast(i18n.t('card.sheet.notTodayDone'), () =>
        changeDraw(state => ({ ...show(state, taskId), notToday: state.notToday.filter(id => id !== taskId) }))
    );
}

/** For an Undo: the task returns to the card, not only to the deck. */
export async function putBackOnCard(tx: Transaction, taskId: string): Promise<void> {
    tx.set(drawDocument, show(await tx.value(drawDocument), taskId));
}

const changeTask = (taskId: string, change: (task: Task) => Task): Promise<void> =>
    store.transact(async tx => {
        const task = await tx.get(taskTable, taskId);
        if (task) tx.put(taskTable, change(task));
    });

/** "Doesn't need it": no reward and no penalty. */
export async function restCard({ id, readyOn, steps }: Task): Promise<void> {
    const day = choreDay(moment());
    await changeTask(id, task => rested(task, day));
    showToast(i18n.t('card.sheet.restDone'), () => changeTask(id, task => ({ ...task, readyOn, steps })));
}
