import { trackerLog, trackerTable, type Tracker, type TrackerEvent } from '@entities/tracker/tracker';
import { i18n } from '@shared/config/i18n';
import { showToast } from '@shared/lib/feedback/toast';
import { store } from '@shared/lib/storage/instance';
import type { Transaction } from '@shared/lib/storage/transaction';
import { moment } from '@shared/lib/time/clock';
import { wallClock } from '@shared/lib/time/zone';

const eventsOf = async (tx: Transaction, trackerId: string): Promise<TrackerEvent[]> =>
    (await tx.rows(trackerLog)).filter(event => event.trackerId === trackerId);

const addEvent = (event: TrackerEvent): Promise<void> =>
    store.transact(async tx => {
        const tracker = await tx.get(trackerTable, event.trackerId);
        if (!tracker) return;
        tx.put(trackerLog, event);
        if (event.day > (tracker.lastDoneOn ?? '')) tx.put(trackerTable, { ...tracker, lastDoneOn: event.day });
    });

const dropEvent = ({ id, trackerId }: TrackerEvent): Promise<void> =>
    store.transact(async tx => {
        tx.remove(trackerLog, id);
        const tracker = await tx.get(trackerTable, trackerId);
        const lastDoneOn = (await eventsOf(tx, trackerId)).at(-1)?.day;
        if (tracker) tx.put(trackerTable, { ...tracker, lastDoneOn });
    });

/** The id holds the minute, so a double tap is one event. */
export async function markDone({ id, name }: Tracker): Promise<void> {
    const { now, zone } = moment();
    const { day, time } = wallClock(now, zone);
    const event = { id: `${day}/${time}/${id}`, trackerId: id, day, time };
    await addEvent(event);
    showToast(i18n.t('lists.trackers.noted', { name }), () => dropEvent(event));
}

export async function removeEvent(event: TrackerEvent): Promise<void> {
    await dropEvent(event);
    showToast(i18n.t('lists.removed'), () => addEvent(event));
}

export async function removeTracker(tracker: Tracker): Promise<void> {
    const events = await store.transact(async tx => {
        const removed = await eventsOf(tx, tracker.id);
        removed.forEach(({ id }) => tx.remove(trackerLog, id));
        tx.remove(trackerTable, tracker.id);
        return removed;
    });
    showToast(i18n.t('lists.removed'), () =>
        store.transact(tx => {
            tx.put(trackerTable, tracker);
            events.forEach(event => tx.put(trackerLog, event));
        })
    );
}
