import { completionLog } from '@entities/completion/completion';
import { readyChores } from '@entities/room/chores';
import { STARTER_ROOMS } from '@entities/room/library';
import { inOrder, roomTable } from '@entities/room/room';
import { choreDay, isReady } from '@entities/task/rhythm';
import { taskTable } from '@entities/task/task';
import { addStarterRooms } from '@features/add-chores/newChores';
import { finishTask } from '@features/finish-task/finishTask';
import { deleteRoom, saveRoom } from '@features/manage-rooms/roomActions';
import { planReset } from '@features/reset-room/planReset';
import { rhythmToOffer } from '@features/tend-chore/realRhythm';
import { currentToast } from '@shared/lib/feedback/toast';
import { seededRandom } from '@shared/lib/random';
import { store } from '@shared/lib/storage/instance';
import { daysFrom, shiftDay } from '@shared/lib/time/day';
import { at } from '@test/support/moments';

const [kitchen] = STARTER_ROOMS;

test('C10: a deleted room leaves its chores, steps and history, and Undo brings it back', async () => {
    await addStarterRooms([{ ...kitchen, chores: kitchen.chores.slice(0, 5) }], at('2027-05-04 09:00'));
    await finishTask((await store.rows(taskTable))[0].id, { day: '2027-05-04' });
    const before = await store.rows(taskTable);
    expect(before).toHaveLength(5);
    await deleteRoom((await store.rows(roomTable))[0]);
    expect(await store.rows(taskTable)).toEqual(before.map(task => ({ ...task, roomId: undefined })));
    expect(await store.rows(completionLog, '2027-05')).toHaveLength(1);
    await currentToast.get().undo();
    expect(await store.rows(taskTable)).toEqual(before);
});

test('rooms are reordered, and a twin name or a 101st room is refused', async () => {
    for (let id = 0; id < 100; id++) await saveRoom({ id: `${id}`, name: `Room ${id}`, icon: 'home' });
    await expect(saveRoom({ id: '1', name: ' ROOM2 ', icon: 'home' })).rejects.toThrow('already have');
    await expect(saveRoom({ id: 'new', name: 'Attic', icon: 'home' })).rejects.toThrow('up to 100');
    await saveRoom({ id: '7', name: 'Attic', icon: 'sun' }, 0);
    expect(inOrder(await store.rows(roomTable))[0].name).toBe('Attic');
});

test('the whole library goes in once, with one chore a room ready today', async () => {
    await addStarterRooms(STARTER_ROOMS, at('2027-05-04 09:00'));
    await addStarterRooms(STARTER_ROOMS, at('2027-05-04 09:00'));
    const tasks = await store.rows(taskTable);
    expect(tasks).toHaveLength(64);
    expect(tasks.filter(task => task.minutes > 15)).toEqual([]);
    expect(readyChores(tasks, '2027-05-04')).toHaveLength(8);
});

test('a reset fits its minutes, shortest first', () => {
    const ready = [12, 15, 5, 3, 4].map(minutes => ({ minutes }));
    expect(planReset(ready, 20).map(task => task.minutes)).toEqual([3, 5, 12]);
});

test('a new rhythm is offered once, and not for one long gap', () => {
    const weekly = { repeat: { kind: 'days', days: 7 } };
    const days = ago => ago.map(count => shiftDay('2027-05-04', -count));
    expect(rhythmToOffer(weekly, days([0, 12, 24, 37, 48]))).toBe(12);
    expect(rhythmToOffer(weekly, days([0, 30, 37, 44, 51]))).toBeUndefined();
    expect(rhythmToOffer({ ...weekly, rhythmOffered: true }, days([0, 12, 24, 37, 48]))).toBeUndefined();
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
    'a year with gaps in %s doubles, loses and starves no chore',
    async zone => {
        const random = seededRandom(zone.length);
        await addStarterRooms([kitchen], at('2027-01-01 09:00', zone));
        const expected = new Map((await store.rows(taskTable)).map(task => [task.id, { back: task.readyOn, done: 0 }]));
        let awayUntil = '';
        for (const date of daysFrom('2027-01-02', '2027-12-31')) {
            if (random() < 0.02) awayUntil = shiftDay(date, 22);
            if (date < awayUntil) continue;
            const day = choreDay(at(`${date} ${random() < 0.3 ? '00:40' : '19:00'}`, zone));
            const tasks = await store.rows(taskTable);
            expect(tasks).toHaveLength(expected.size);
            for (const task of tasks) expect(isReady(task, day)).toBe(expected.get(task.id).back <= day);
            for (const { id, repeat } of readyChores(tasks, day).slice(0, 2)) {
                await Promise.all([finishTask(id, { day }), finishTask(id, { day })]);
                expected.set(id, { back: shiftDay(day, repeat.days), done: expected.get(id).done + 1 });
            }
        }
        const log = await store.rows(completionLog);
        for (const [id, { done }] of expected) {
            expect(done).toBeGreaterThanOrEqual(3);
            expect(log.filter(row => row.taskId === id)).toHaveLength(done);
        }
    },
    30_000
);
