import { doseLog, dosesBetween, readRecords } from '@entities/dose/dose';
import { medicationTable } from '@entities/medication/medication';
import { timerAlerts } from '@entities/timer/alerts';
import { timerDocument } from '@entities/timer/timer';
import { i18n } from '@shared/config/i18n';
import { showToast } from '@shared/lib/feedback/toast';
import { onPermissionRequest } from '@shared/lib/reminders/permissionRequests';
import { reminders } from '@shared/lib/reminders/reminders';
import type { Notice } from '@shared/lib/reminders/types';
import { store } from '@shared/lib/storage/instance';
import { moment, onForeground } from '@shared/lib/time/clock';
import { shiftDay } from '@shared/lib/time/day';
import { todayAt } from '@shared/lib/time/zone';
import { AppState } from 'react-native';
import { DAYS_AHEAD, planNotices, type PlanInput } from './plan';
import { preferencesDocument } from './preferences';

const DAYS_BACK = 31;

/** What the device was last given under each id, so that a tap sends only what it changed. */
const sent = new Map<string, string>();
let deviceIsReady = false;
let queue: Promise<unknown> = Promise.resolve();

function inTurn(work: () => Promise<void>): Promise<void> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
}

async function readInput(): Promise<PlanInput> {
    const at = moment();
    const today = todayAt(at);
    const lastDay = shiftDay(today, DAYS_AHEAD + 1);
    const medications = await store.rows(medicationTable);
    const records = medications.length ? await readRecords(store, shiftDay(today, -DAYS_BACK), lastDay) : [];
    return {
        ...(await store.value(preferencesDocument)),
        records,
        doses: dosesBetween(medications, records, shiftDay(today, -1), lastDay, at),
        timer: timerAlerts(await store.value(timerDocument), at),
        wantsReminders: medications.some(({ remind, deleted }) => remind && !deleted),
    };
}

async function send(notice: Notice): Promise<void> {
    await reminders.schedule(notice);
    sent.set(notice.id, JSON.stringify(notice));
}

async function deliver(plan: readonly Notice[]): Promise<void> {
    const pending = new Set(await reminders.pendingIds());
    const wanted = new Set(plan.map(notice => notice.id));
    for (const id of sent.keys()) if (!wanted.has(id) || !pending.has(id)) sent.delete(id);
    // Leftovers go first: with them still there, a full iOS would drop the new ones.
    await Promise.all([...pending].filter(id => !wanted.has(id)).map(reminders.cancel));
    const outcomes = await Promise.allSettled(
        plan.filter(notice => sent.get(notice.id) !== JSON.stringify(notice)).map(send)
    );
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** A notification that names a logged dose could prompt a second one. */
async function dismissSettled({ doses }: PlanInput): Promise<void> {
    const open = new Set(doses.filter(dose => dose.state === 'pending' && dose.remind).map(dose => dose.id));
    for (const { id, kind, doseIds } of await reminders.delivered())
        if (kind === 'upkeep' || doseIds.some(doseId => !open.has(doseId))) await reminders.dismiss(id);
}

async function plan(afresh: boolean): Promise<void> {
    if (afresh || !deviceIsReady) {
        // A force-stop clears Android's alarms while they are still listed, so everything is sent again.
        sent.clear();
        deviceIsReady = await reminders.prepare();
    }
    const input = await readInput();
    await dismissSettled(input);
    await deliver(deviceIsReady ? planNotices(input, moment(), i18n.t) : []);
}

/** Plans now, on each foreground and after each change. Returns the way to stop. */
export function startPlanner(): () => void {
    let stopped = false;
    let next: { afresh: boolean } | undefined;

    const run = (): void =>
        void inTurn(async () => {
            const request = next;
            next = undefined;
            if (request && !stopped) await plan(request.afresh);
        }).catch(() => showToast(i18n.t('reminders.notPlanned')));

    const request = (afresh: boolean): void => {
        next = { afresh: afresh || !!next?.afresh };
        // The tap is drawn first. In the background, Android would never run the timeout.
        if (AppState.currentState === 'active') setTimeout(run, 0);
        else run();
    };

    const stops = [
        store.subscribe(() => request(false), [medicationTable, doseLog, timerDocument, preferencesDocument]),
        onForeground(() => request(true)),
        onPermissionRequest(() => request(true)),
    ];
    request(true);
    return () => {
        stopped = true;
        stops.forEach(stop => stop());
    };
}

/** Waits for a plan under way, which would otherwise bring notifications back. */
export const eraseReminders = (): Promise<void> => inTurn(reminders.cancelAll);
