import { canUndo, corrected, firstRecord, type Answer } from '@entities/dose/answers';
import { doseId, doseLog, readDoses, type DoseRecord } from '@entities/dose/dose';
import { MAX_TEXT_LENGTH } from '@entities/medication/medication';
import { i18n } from '@shared/config/i18n';
import { Refusal } from '@shared/lib/feedback/refusal';
import { newId } from '@shared/lib/id';
import { store } from '@shared/lib/storage/instance';
import type { Transaction } from '@shared/lib/storage/transaction';
import { characterCount } from '@shared/lib/text';
import { moment } from '@shared/lib/time/clock';
import type { Instant } from '@shared/lib/time/day';
import { wallClock, type Moment } from '@shared/lib/time/zone';

const MAX_NOTE_LENGTH = 500;

function refuseFuture(takenAt: Instant | undefined, at: Moment): void {
    if (takenAt !== undefined && takenAt > at.now) throw new Refusal(i18n.t('meds.refused.future'));
}

/** False when the dose has an answer already, or is no longer scheduled. */
async function putFirstAnswer(tx: Transaction, id: string, answer: Answer, at: Moment): Promise<boolean> {
    const day = id.slice(0, 10);
    const dose = (await readDoses(tx, day, day, at)).find(other => other.id === id);
    if (!dose || dose.loggedAt !== undefined) return false;
    tx.put(doseLog, firstRecord(dose, answer, at));
    return true;
}

/** Logs these doses as taken now. One that has an answer already is left as it is. */
export async function takeDoses(ids: readonly string[]): Promise<void> {
    const at = moment();
    await store.transact(async tx => {
        for (const id of new Set(ids)) await putFirstAnswer(tx, id, { state: 'taken', takenAt: at.now }, at);
    });
}

/** The one tap. Says whether it logged anything, which a second tap never does. */
export function answerNow(id: string, state: Answer['state']): Promise<boolean> {
    const at = moment();
    return store.transact(tx => putFirstAnswer(tx, id, state === 'taken' ? { state, takenAt: at.now } : { state }, at));
}

/** Fills a dose in, or corrects its answer, its reason and its note. */
export async function saveAnswer(
    id: string,
    answer: Answer,
    { reason, note = '' }: Pick<DoseRecord, 'reason' | 'note'> = {}
): Promise<void> {
    const at = moment();
    refuseFuture(answer.takenAt, at);
    if (characterCount(note) > MAX_NOTE_LENGTH) throw new Refusal(i18n.t('common.tooLong', { limit: MAX_NOTE_LENGTH }));
    await store.transact(async tx => {
        const day = id.slice(0, 10);
        const stored = await tx.get(doseLog, id);
        const open = stored ? undefined : (await readDoses(tx, day, day, at)).find(dose => dose.id === id);
        const record = stored ? corrected(stored, answer, at) : open && firstRecord(open, answer, at);
        if (!record) throw new Refusal(i18n.t('meds.refused.gone'));
        const remarks = { reason: answer.state === 'skipped' ? reason : undefined, note: note.trim() || undefined };
        tx.put(doseLog, { ...record, ...remarks });
    });
}

/** `justLogged` is for the toast, whose Undo still works when midnight has passed in between. */
export async function undoAnswer(id: string, { justLogged = false } = {}): Promise<void> {
    const at = moment();
    await store.transact(async tx => {
        const record = await tx.get(doseLog, id);
        if (!record) return;
        if (!justLogged && !record.extra && !canUndo(record, at)) throw new Refusal(i18n.t('meds.refused.undo'));
        tx.remove(doseLog, id);
    });
}

/** Gives the id of the new record. */
export async function logExtra(medicationId: string, doseText: string, takenAt: Instant): Promise<string> {
    const at = moment();
    refuseFuture(takenAt, at);
    if (characterCount(doseText) > MAX_TEXT_LENGTH)
        throw new Refusal(i18n.t('common.tooLong', { limit: MAX_TEXT_LENGTH }));
    const { day, time } = wallClock(takenAt, at.zone);
    const slotId = newId();
    const id = doseId(day, medicationId, slotId);
    const answer = { state: 'taken', takenAt, loggedAt: at.now, zone: at.zone } as const;
    await store.transact(async tx =>
        tx.put(doseLog, { id, medicationId, slotId, day, time, scheduledAt: takenAt, doseText, extra: true, ...answer })
    );
    return id;
}
