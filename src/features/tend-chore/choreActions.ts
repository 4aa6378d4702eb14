import type { Room } from '@entities/room/room';
import { choreDay, rested, withRepeat } from '@entities/task/rhythm';
import { checkRoomForTask, taskTable, type Task } from '@entities/task/task';
import { i18n } from '@shared/config/i18n';
import { showToast } from '@shared/lib/feedback/toast';
import { store } from '@shared/lib/storage/instance';
import { moment } from '@shared/lib/time/clock';

const change = (id: string, edit: (task: Task) => Task): Promise<void> =>
    store.transact(async tx => {
        const task = await tx.get(taskTable, id);
        if (!task) return;
        const next = edit(task);
        if (task.status !== 'open' && next.status === 'open') await checkRoomForTask(tx);
        tx.put(taskTable, next);
    });

export async function restChore({ id, title, readyOn, steps }: Task): Promise<void> {
    await change(id, task => rested(task, choreDay(moment())));
    showToast(i18n.t('rooms.chore.rested', { title }), () => change(id, task => ({ ...task, readyOn, steps })));
}

export async function moveChore({ id, roomId }: Task, to: Room | undefined): Promise<void> {
    await change(id, task => ({ ...task, roomId: to?.id }));
    showToast(i18n.t('rooms.chore.moved', { name: to?.name ?? i18n.t('rooms.noRoom') }), () =>
        change(id, task => ({ ...task, roomId }))
    );
}

export async function reopenTask({ id, title }: Task): Promise<void> {
    await change(id, task => ({
        ...task,
        status: 'open',
        readyOn: choreDay(moment()),
        steps: task.steps.map(step => ({ ...step, done: false })),
    }));
    showToast(i18n.t('rooms.chore.reopened', { title }));
}

/** Without `days` the rhythm stays. Either way the offer isn't made again. */
export const answerRhythmOffer = (id: string, days?: number): Promise<void> =>
    change(id, task => ({
        ...(days ? withRepeat(task, { kind: 'days', days }, choreDay(moment())) : task),
        rhythmOffered: true,
    }));
