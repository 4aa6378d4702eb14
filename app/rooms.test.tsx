import { addTask } from '@entities/task/task';
import { finishTask } from '@features/finish-task/finishTask';
import { rootNavigation } from '@shared/lib/navigation';
import { store } from '@shared/lib/storage/instance';
import { moment } from '@shared/lib/time/clock';
import { openApp, restart, tap, type, wait } from '@test/support/app';
import { act, screen } from '@testing-library/react-native';

async function open(route) {
    await act(async () => rootNavigation.navigate(route));
    await wait(50);
}

test('picked rooms give a card; a chore freshens its room and shows in its history', async () => {
    await openApp();
    await open('PickRooms');
    await tap('pick-rooms-save');
    expect(screen.getByTestId('card-title')).toBeTruthy();
    await open('Rooms');
    await tap('room-card');
    await tap('chore-tick');
    expect(screen.getByText('Fresh')).toBeTruthy();
    await tap('Resting');
    await tap('Wash a few dishes');
    await tap('History');
    await tap('I did it yesterday');
    expect(screen.getAllByTestId('chore-done-day')).toHaveLength(2);
}, 60_000);

test('a room is added, filled from a pasted list, deleted, and its chores are still found', async () => {
    await openApp();
    await open('Rooms');
    await tap('room-add');
    await tap('room-save');
    expect(screen.getByText('Give the room a name.')).toBeTruthy();
    await type('room-name', 'Attic');
    await tap('room-save');
    await tap('room-card');
    await tap('Paste a list');
    await type('paste-text', '- Dust the décor\n\n2. Sweep');
    await tap('paste-save');
    expect(screen.getAllByTestId('chore-row')).toHaveLength(2);
    await tap('room-edit');
    await tap('room-delete');
    expect(screen.getByText('No room')).toBeTruthy();
    await tap('Search all tasks');
    await type('task-search', 'DECOR');
    expect(screen.getByText('Dust the décor')).toBeTruthy();
}, 60_000);

async function openKitchenWith(lines) {
    await openApp();
    await open('PickRooms');
    await tap('pick-rooms-save');
    await open('Rooms');
    await tap('room-card');
    await tap('Paste a list');
    await type('paste-text', lines);
    await tap('paste-save');
}

test('a chore is rested, moved and added from the ideas', async () => {
    await openKitchenWith('Descale');
    await tap('Descale');
    await tap("Doesn't need it");
    expect(screen.queryByText('Descale')).toBeNull();
    await tap('toast-undo');
    await tap('Descale');
    await tap('Move to another room');
    await tap('Bedroom', -1);
    expect(screen.getAllByTestId('chore-row')).toHaveLength(1);
    await tap('Ideas for this room');
    await tap('Add Wipe the hob');
    expect(screen.getAllByTestId('chore-row')).toHaveLength(2);
    expect(screen.queryByLabelText('Add Wipe the hob')).toBeNull();
}, 60_000);

test('a room reset starts the timer on its first chore', async () => {
    await openKitchenWith('Descale');
    await tap('Room reset, 20 minutes');
    expect(screen.getByTestId('timer-remaining')).toHaveTextContent('10:00');
}, 60_000);

test('a finished one-off task is found and reopened', async () => {
    await openApp();
    const task = await store.transact(tx => addTask(tx, { title: 'Post the form', minutes: 5 }, moment()));
    await finishTask(task.id);
    await restart();
    await open('TaskSearch');
    await type('task-search', 'form');
    await tap('Reopen');
    expect(screen.getByTestId('chore-tick')).toBeTruthy();
}, 60_000);
