import { taskTable } from '@entities/task/task';
import { store } from '@shared/lib/storage/instance';
import { find, openApp, restart, tap, type } from '@test/support/app';
import { screen } from '@testing-library/react-native';

async function add(text) {
    await type('list-entry', text);
    await tap('list-add');
}

test('thoughts, shopping and trackers are kept across a restart', async () => {
    const thought = 'Ask the landlord about the tap, and the window too. '.repeat(6).trim();
    await openApp({ time: '2027-05-04 23:50' });
    await tap('tab-lists');
    await add(thought);
    await tap('Move to archive');
    await type('list-entry', 'Half a thou');
    await tap('lists-shopping');
    await add('Milk');
    await add('Oats');
    await tap('Milk');
    await tap('lists-trackers');
    await add('Changed the sheets');
    await tap('Did it now');
    await tap('lists-thoughts');
    expect(find('list-entry')).toHaveDisplayValue('Half a thou');

    await restart('2027-05-06 00:10');
    await tap('tab-lists');
    await tap('Archive');
    await tap('Turn into task');
    const [task] = await store.rows(taskTable);
    expect([task.title, ...task.steps.map(step => step.text)].join(' ')).toBe(thought);

    await tap('lists-shopping');
    await tap('Clear checked');
    expect(screen.queryByText('Milk')).toBeNull();
    expect(screen.getByText('Oats')).toBeTruthy();
    await tap('toast-undo');
    expect(find('Milk')).toBeChecked();

    await tap('lists-trackers');
    await tap('Did it now');
    await tap('toast-undo');
    await tap('Last done 2 days ago');
    expect(screen.getAllByLabelText(/^Remove .*2027/)).toHaveLength(1);
    await tap('Delete this tracker');
    await tap('toast-undo');
    expect(screen.getByText('Last done 2 days ago')).toBeTruthy();
});
