import { currentToast } from '../feedback/toast';
import { HOUR, MINUTE } from '../time/day';
import { reminders } from './reminders.web';

const notice = (id: string, inMs: number) =>
    reminders.schedule({ id, fireAt: Date.now() + inMs, title: 'Title', body: id, kind: 'dose', doseIds: [] });

beforeEach(async () => {
    jest.useFakeTimers();
    currentToast.set(undefined);
    globalThis.Notification = Object.assign(jest.fn(), { permission: 'granted' });
    await reminders.cancelAll();
});
afterEach(() => jest.useRealTimers());

test('fires once, as a notification and a toast, unless cancelled', async () => {
    await Promise.all([notice('kept', 2 * MINUTE), notice('kept', 2 * MINUTE), notice('cancelled', MINUTE)]);
    await reminders.cancel('cancelled');
    jest.advanceTimersByTime(2 * MINUTE);
    expect(Notification.mock.calls).toEqual([['Title', { body: 'kept', tag: 'kept' }]]);
    expect(currentToast.get().text).toContain('kept');
});

test('shows only the toast when permission is denied', async () => {
    Notification.permission = 'denied';
    await notice('dose', MINUTE);
    jest.advanceTimersByTime(MINUTE);
    expect(Notification).not.toHaveBeenCalled();
    expect(currentToast.get()).toBeDefined();
});

test('after a sleep, rings what is just due and drops what is long past', async () => {
    await Promise.all([notice('old', HOUR), notice('new', 5 * HOUR)]);
    jest.setSystemTime(Date.now() + 5 * HOUR);
    jest.advanceTimersByTime(MINUTE);
    expect(Notification.mock.calls.map(([, { body }]) => body)).toEqual(['new']);
});
