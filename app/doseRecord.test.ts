import { adherence, tally } from '@entities/dose/adherence';
import { describeState } from '@entities/dose/describeDose';
import { doseLog, extrasBetween, readDoses } from '@entities/dose/dose';
import { describeLastTaken, lastTaken } from '@entities/dose/lastTaken';
import { nextAndOlder, shownToday } from '@entities/dose/today';
import { medicationTable } from '@entities/medication/medication';
import { periodsOf } from '@entities/medication/schedule';
import { draftOf, newSlot } from '@features/edit-medication/draft';
import {
    addMedication,
    deleteMedication,
    endBreak,
    eraseMedication,
    planBreak,
    updateMedication,
} from '@features/edit-medication/editMedication';
import { answerNow, logExtra, saveAnswer, takeDoses, undoAnswer } from '@features/log-dose/logDose';
import { i18n } from '@shared/config/i18n';
import { store } from '@shared/lib/storage/instance';
import { moment } from '@shared/lib/time/clock';
import { daysFrom, HOUR, shiftDay } from '@shared/lib/time/day';
import { refreshRegion } from '@shared/lib/time/region';
import { todayAt } from '@shared/lib/time/zone';
import { phone } from '@test/fakes/localization';
import { at } from '@test/support/moments';
import fc from 'fast-check';

let now = 0;
let id = '';
const may = (day: number) => `2027-05-${String(day).padStart(2, '0')}`;
const clock = (day: number, time: string) => void (now = at(`${may(day)} ${time}`).now);
const today = () => todayAt(moment());
const medication = async () => (await store.get(medicationTable, id))!;
const doses = (first = today(), last = first) => readDoses(store, first, last, moment());
const soFar = () => doses(may(1), today());
const states = async (day = today()) => (await doses(day)).map(dose => `${dose.time} ${dose.state}`);
const percent = async () => adherence(tally(await soFar()));
const take = async (index = 0, day = today()) => takeDoses([(await doses(day))[index].id]);
const skip = async (index = 0) => answerNow((await doses())[index].id, 'skipped');

function flyTo(zone: string) {
    phone.timeZone = zone;
    refreshRegion();
}
async function add(...times: string[]) {
    id = await addMedication({
        ...draftOf(undefined, today()),
        name: 'Sample',
        doseText: '18 mg',
        slots: times.map(newSlot),
    });
}
async function edit(change) {
    const draft = draftOf(await medication(), today());
    await updateMedication(id, { ...draft, ...(typeof change === 'function' ? change(draft) : change) });
}
const moveTo = (time: string) => edit(({ slots: [first, ...rest] }) => ({ slots: [{ ...first, time }, ...rest] }));
async function takeDaily(first: number, last: number) {
    for (let day = first; day <= last; day++) {
        clock(day, '08:05');
        await take();
    }
}

beforeEach(() => {
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    clock(1, '00:00');
});
afterEach(() => jest.restoreAllMocks());

test("M1: last night's dose is the one taken after midnight", async () => {
    await add('23:00');
    clock(2, '00:20');
    await takeDoses([nextAndOlder(shownToday(await soFar(), moment()), now).next!.id]);
    expect([await states(may(1)), await states()]).toEqual([['23:00 taken'], ['23:00 pending']]);
});

test('M2: a dose is missed after 12 hours', async () => {
    await add('22:00');
    clock(2, '09:59');
    expect(shownToday(await soFar(), moment())[0]).toMatchObject({ day: may(1), state: 'pending' });
    clock(2, '10:00');
    expect(await states(may(1))).toEqual(['22:00 missed']);
    expect(shownToday(await soFar(), moment())).toHaveLength(1);
});

test('M3: a late tap leaves the next dose pending, and is the last taken', async () => {
    await add('08:00', '13:00');
    clock(1, '12:10');
    await take();
    expect(await states()).toEqual(['08:00 taken', '13:00 pending']);
    expect(describeLastTaken(lastTaken(await store.rows(doseLog), id)!, today(), i18n.t)).toBe('last taken 12:10');
});

test('M4: answers in any order make two rows', async () => {
    await add('08:00', '14:00');
    clock(1, '14:00');
    await take(1);
    await skip(0);
    expect([await states(), await percent()]).toEqual([['08:00 skipped', '14:00 taken'], 50]);
});

test('M5, M6: daylight saving neither doubles nor drops a dose', async () => {
    flyTo('Europe/Berlin');
    now = at('2027-03-01 00:00').now;
    await add('02:30', '08:00');
    const utc = async day => (await doses(day)).map(dose => new Date(dose.scheduledAt).toISOString().slice(11, 16));
    expect(await utc('2027-03-27')).toEqual(['01:30', '07:00']);
    expect(await utc('2027-03-28')).toEqual(['01:30', '06:00']);
    expect(await utc('2027-10-31')).toEqual(['00:30', '07:00']);
});

test('M7: flying west brings no second dose', async () => {
    await add('08:00');
    clock(1, '08:00');
    await take();
    flyTo('America/New_York');
    expect((await doses()).map(dose => describeState(dose, i18n.t))).toEqual(['Taken 08:00']);
    expect((await doses(may(2)))[0].scheduledAt).toBe(at('2027-05-02 08:00', 'America/New_York').now);
});

test('M8: a dose change makes two periods', async () => {
    await add('08:00');
    await edit({ doseText: '27 mg', applies: 'later', from: may(15) });
    clock(28, '12:00');
    expect((await soFar()).map(dose => dose.doseText)).toEqual([
        ...Array(14).fill('18 mg'),
        ...Array(14).fill('27 mg'),
    ]);
    expect(periodsOf(await medication())).toMatchObject([{ to: may(14), doseText: '18 mg' }, { from: may(15) }]);
});

test('a typo is corrected back to the last change, and no further', async () => {
    await add('08:00');
    await edit({ doseText: '72 mg', applies: 'later', from: may(2) });
    await takeDaily(1, 2);
    clock(3, '12:00');
    await edit({ doseText: '27 mg', applies: 'typo' });
    expect((await soFar()).map(dose => dose.doseText)).toEqual(['18 mg', '27 mg', '27 mg']);
    expect(periodsOf(await medication())).toHaveLength(2);
});

test('M9: moving the time keeps the past', async () => {
    await add('08:00');
    await takeDaily(1, 10);
    await moveTo('09:00');
    expect(tally(await soFar())).toMatchObject({ scheduled: 10, taken: 10 });
});

test('M10: a moved time is still one dose', async () => {
    await add('15:00');
    clock(2, '12:00');
    const [before] = await doses();
    await moveTo('16:00');
    expect(await doses()).toMatchObject([{ id: before.id, time: '16:00' }]);
});

test.each([
    ['M11: moved', () => moveTo('11:00')],
    ['M24: replaced', () => edit({ slots: [newSlot('11:00')] })],
])('%s after it was taken, a time brings no second dose today', async (_, change) => {
    await add('08:00');
    await takeDaily(2, 2);
    await change();
    expect([await states(), await states(may(3))]).toEqual([['08:00 taken'], ['11:00 pending']]);
});

test('M12: a time that has passed starts tomorrow', async () => {
    clock(1, '15:00');
    await add('08:00');
    expect([await states(), await states(may(2))]).toEqual([[], ['08:00 pending']]);
});

test('M13: deleting keeps the history, and erasing removes it', async () => {
    await add('08:00');
    await takeDaily(1, 9);
    clock(10, '08:00');
    await skip();
    clock(11, '09:00');
    await deleteMedication(id);
    clock(20, '09:00');
    expect([await percent(), (await doses(may(1), may(31))).length]).toEqual([90, 10]);
    await eraseMedication(id);
    expect([await soFar(), await store.rows(doseLog)]).toEqual([[], []]);
});

test('M14: a break costs nothing', async () => {
    await add('08:00');
    await planBreak(id, { from: may(6), to: may(9) });
    await takeDaily(1, 5);
    await takeDaily(10, 14);
    expect(tally(await soFar())).toMatchObject({ scheduled: 10, taken: 10 });
});

test('a break that ends early brings back only what is still to come', async () => {
    await add('08:00', '20:00');
    await planBreak(id, { from: may(1), to: may(9) });
    clock(3, '12:00');
    await endBreak(id, may(1));
    expect((await soFar()).map(dose => `${dose.day} ${dose.time}`)).toEqual(['2027-05-03 20:00']);
});

test('M15: the time taken can be corrected, but not into the future', async () => {
    await add('08:00');
    clock(1, '16:00');
    await take();
    const [dose] = await doses();
    await expect(saveAnswer(dose.id, { state: 'taken', takenAt: now + HOUR })).rejects.toThrow("hasn't come yet");
    await saveAnswer(dose.id, { state: 'taken', takenAt: at('2027-05-01 08:10').now });
    expect(describeState((await doses())[0], i18n.t)).toBe('Taken 08:10');
});

test('M16: a missed dose that is filled in is marked', async () => {
    await add('08:00');
    await takeDaily(1, 6);
    clock(8, '07:00');
    expect(await percent()).toBe(86);
    await saveAnswer((await doses(may(7)))[0].id, { state: 'taken' });
    expect([await percent(), tally(await soFar()).addedLater]).toEqual([100, 1]);
});

test('M17: Undo makes a dose pending again', async () => {
    await add('08:00');
    await takeDaily(1, 1);
    await undoAnswer((await doses())[0].id);
    expect((await doses()).map(dose => [dose.state, dose.takenAt])).toEqual([['pending', undefined]]);
});

test("an earlier day's answer can't be undone, and a correction keeps the first", async () => {
    await add('08:00');
    await takeDaily(1, 1);
    const [dose] = await doses();
    clock(2, '07:00');
    await expect(undoAnswer(dose.id)).rejects.toThrow("can't be undone");
    await saveAnswer(dose.id, { state: 'taken', takenAt: dose.takenAt }, { note: 'With breakfast' });
    expect(tally(await soFar()).changedLater).toBe(0);
    await saveAnswer(dose.id, { state: 'taken' });
    await saveAnswer(dose.id, { state: 'skipped' }, { reason: 'ranOut' });
    expect((await soFar())[0]).toMatchObject({
        state: 'skipped',
        reason: 'ranOut',
        firstAnswer: { takenAt: dose.takenAt },
    });
});

test('M18: extra doses are listed apart', async () => {
    await add('08:00');
    await takeDaily(1, 8);
    clock(10, '23:00');
    for (const hours of [1, 2, 3]) await logExtra(id, '5 mg', now - hours * HOUR);
    expect(await percent()).toBe(80);
    expect(extrasBetween([await medication()], await store.rows(doseLog), may(1), may(10))).toHaveLength(3);
});

test('M19: days without the app are complete', async () => {
    await add('08:00');
    clock(10, '21:00');
    expect(tally(await soFar())).toMatchObject({ scheduled: 10, missed: 10 });
});

test('duplicate times merge, and the limits are refused by name', async () => {
    await add('08:00', '08:00');
    expect(await states()).toHaveLength(1);
    await expect(add(...Array.from({ length: 25 }, (_, minute) => `09:${minute + 10}`))).rejects.toThrow('24 times');
    for (let count = 1; count < 50; count++) await add('08:00');
    await expect(add('08:00')).rejects.toThrow('50 medications');
});

const ZONES = ['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
const step = fc.record({
    kind: fc.constantFrom('wait', 'wait', 'away', 'fly', 'take', 'take', 'undo', 'move', 'replace', 'text'),
    number: fc.nat(1000),
});

// The model: two doses on every day, whatever is edited, and a set of the doses that were answered.
test(
    'no mix of edits, taps, absences and travel doubles or loses a dose, or changes a past day',
    () =>
        fc.assert(
            fc
                .asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async steps => {
                    flyTo('Europe/Berlin');
                    now = at('2027-03-22 00:00').now;
                    await add('08:00', '20:00');
                    now = at('2027-03-26 00:00').now;
                    const answered = new Set<string>();
                    const all = () => doses('2027-03-22', shiftDay(today(), 2));
                    const past = async () => (await all()).filter(dose => dose.day < today());

                    for (const { kind, number } of steps) {
                        const dose = (await doses())[number % 2];
                        const time = `${String(number % 12).padStart(2, '0')}:30`;
                        if (kind === 'wait') now += (number % 20) * HOUR;
                        if (kind === 'away') now += (number % 6) * 24 * HOUR;
                        if (kind === 'fly') flyTo(ZONES[number % ZONES.length]);
                        if (kind === 'take') await takeDoses([dose.id, dose.id]).then(() => answered.add(dose.id));
                        if (kind === 'undo')
                            await undoAnswer(dose.id, { justLogged: true }).then(() => answered.delete(dose.id));

                        const before = await past();
                        if (kind === 'move') await moveTo(time);
                        if (kind === 'text') await edit({ doseText: `${number} mg` });
                        if (kind === 'replace')
                            await edit(({ slots }) => ({
                                slots: [newSlot(time), slots[1]],
                                applies: 'later',
                                from: shiftDay(today(), 1),
                            }));
                        expect(await past()).toEqual(before);

                        const after = await all();
                        expect(after.map(({ day }) => day)).toEqual(
                            daysFrom('2027-03-22', shiftDay(today(), 2)).flatMap(day => [day, day])
                        );
                        expect(new Set(after.filter(({ state }) => state === 'taken').map(one => one.id))).toEqual(
                            answered
                        );
                    }
                })
                .afterEach(() => eraseMedication(id)),
            { numRuns: 60 }
        ),
    60_000
);
