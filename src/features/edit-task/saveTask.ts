import { roomTable } from '@entities/room/room';
import { choreDay, withRepeat } from '@entities/task/rhythm';
import { addTask, checkedTitle, checkRoomForTask, clampMinutes, taskTable } from '@entities/task/task';
import { i18n } from '@shared/config/i18n';
import { showToast } from '@shared/lib/feedback/toast';
import { checkedSteps } from '@shared/lib/steps';
import { store } from '@shared/lib/storage/instance';
import type { Transaction } from '@shared/lib/storage/transaction';
import { moment } from '@shared/lib/time/clock';
import { clampNotice, minutesIn, repeatIn, type TaskDraft } from './taskDraft';

const ifRoomExists = async (tx: Transaction, roomId: string | undefined): Promise<string | undefined> =>
    roomId ? (await tx.get(roomTable, roomId))?.id : undefined;

/** Ticks and dates come from the stored task, which may have changed while the editor was open. */
export async function saveTask(draft: TaskDraft, taskId?: string): Promise<void> {
    const at = moment();
    const repeat = repeatIn(draft);
    const steps = checkedSteps(draft.steps);
    await store.transact(async tx => {
        const fields = {
            title: checkedTitle(draft.title),
            minutes: clampMinutes(minutesIn(draft)),
            roomId: await ifRoomExists(tx, draft.roomId),
        };
        const task = taskId ? await tx.get(taskTable, taskId) : undefined;
        if (!task) return void (await addTask(tx, { ...fields, repeat, steps: steps.map(step => step.text) }, at));
        const ticked = new Set(task.steps.filter(step => step.done).map(step => step.id));
        const edited = { ...task, ...fields, steps: steps.map(step => ({ ...step, done: ticked.has(step.id) })) };
        if (repeat && task.status === 'done') await checkRoomForTask(tx);
        tx.put(taskTable, withRepeat(edited, repeat, choreDay(at)));
    });
    const notice = clampNotice(draft);
    if (notice) showToast(notice);
}

export async function deleteTask(taskId: string): Promise<void> {
    const task = await store.transact(async tx => {
        const stored = await tx.get(taskTable, taskId);
        tx.remove(taskTable, taskId);
        return stored;
    });
    if (!task) return;
    showToast(i18n.t('task.deleted', { title: task.title }), () =>
        store.transact(async tx => tx.put(taskTable, { ...task, roomId: await ifRoomExists(tx, task.roomId) }))
    );
}
