import { companionDocument } from '@entities/companion/companion';
import { completionLog } from '@entities/completion/completion';
import { addTask, taskTable, tickStep, type NewTask } from '@entities/task/task';
import { currentToast } from '@shared/lib/feedback/toast';
import { store } from '@shared/lib/storage/instance';
import { at } from '@test/support/moments';
import { finishTask } from './finishTask';

const day = '2027-05-04';
const add = (more: Partial<NewTask>) =>
    store.transact(tx => addTask(tx, { title: 'Dishes', minutes: 8, ...more }, at(`${day} 09:00`)));
const undo = () => currentToast.get()?.undo?.();
const earned = () => store.value(companionDocument);

test('C2: done twice gives one reward, and the chore is back in 10 days', async () => {
    const { id } = await add({ repeat: { kind: 'days', days: 10 } });
    await Promise.all([finishTask(id, { day }), finishTask(id, { day })]);
    expect(await earned()).toMatchObject({ xp: 8, carrots: 1 });
    expect((await store.get(taskTable, id))?.readyOn).toBe('2027-05-14');
    expect(await store.rows(completionLog, '2027-05')).toHaveLength(1);
});

test('C7: Undo brings back the earlier date and the ticks', async () => {
    const { id, steps } = await add({ repeat: { kind: 'days', days: 3 }, steps: ['a', 'b'] });
    await finishTask(id, { day: '2027-05-01' });
    await tickStep(id, steps[0].id, true);
    await finishTask(id, { day });
    await undo();
    expect(await store.get(taskTable, id)).toMatchObject({
        lastDoneOn: '2027-05-01',
        readyOn: day,
        steps: [{ done: true }, { done: false }],
    });
    expect((await store.rows(completionLog, '2027-05')).map(row => row.day)).toEqual(['2027-05-01']);
});

test('C8: Done, Undo, Done pays once, even on another day', async () => {
    const { id } = await add({});
    await finishTask(id, { day });
    await undo();
    expect(await earned()).toMatchObject({ xp: 8, carrots: 1 });
    await finishTask(id, { day: '2027-05-05' });
    expect(await earned()).toMatchObject({ xp: 8, carrots: 1 });
    expect((await store.get(taskTable, id))?.status).toBe('done');
});

test('a repeating chore pays once a day', async () => {
    const { id } = await add({ repeat: { kind: 'days', days: 1 } });
    await finishTask(id, { day });
    await undo();
    await finishTask(id, { day });
    await finishTask(id, { day: '2027-05-05' });
    expect(await earned()).toMatchObject({ xp: 16, carrots: 2 });
});

test('the changes that go with a finish are made even when the task is gone', async () => {
    const also = jest.fn();
    await finishTask('gone', { day, also });
    expect(also).toHaveBeenCalledTimes(1);
    expect(await earned()).toMatchObject({ xp: 0 });
});
