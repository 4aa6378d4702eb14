import { i18n } from '@shared/config/i18n';
import { paperFor } from '@shared/lib/printing/paper';
import { storeHistory } from '@test/support/doseHistory';
import { at } from '@test/support/moments';
import { parse } from 'papaparse';
import { reportCsv } from './csv';
import { reportHtml } from './document/reportHtml';
import { reportDocument } from './options';
import { lastDays, rangeProblem, sinceReport } from './range';
import { readReport } from './report';

const until = '2027-06-29';
const read = (days = 30, time = '2027-06-30 12:00') => readReport(lastDays(days, '2027-06-30'), at(time));
const textOf = report => reportHtml(report, reportDocument.initial, paperFor('GB'), i18n.t).replace(/(<[^>]*>)+/g, ' ');

test("R1: the default range holds this morning's dose and not this evening's", async () => {
    await storeHistory({ times: ['08:00', '20:00'], doses: { '2027-05-01': '10 mg' }, until });
    const report = await read();
    expect(textOf(report)).toContain('1 June 2027 – 30 June 2027');
    expect(report.medications[0].doses).toHaveLength(59);
    expect(report.medications[0].doses.at(-1)).toMatchObject({ day: '2027-06-30', time: '08:00' });
});

test('R2: no doses give a plain sentence and a dash', async () => {
    expect(textOf(await read())).toMatch(/No doses were scheduled.* 0 0 0 0 – /);
});

test('R3: only all is 100% and only none is 0%', async () => {
    const [last, skipped] = ['2027-06-30', { state: 'skipped' } as const];
    await storeHistory({
        name: 'A',
        doses: { [lastDays(200, last).first]: '' },
        until: last,
        answer: n => (n ? {} : skipped),
    });
    await storeHistory({
        name: 'B',
        doses: { [lastDays(300, last).first]: '' },
        until: last,
        answer: n => (n ? skipped : {}),
    });
    expect(textOf(await read(365))).toContain('A 200 199 1 0 99% B 300 1 299 0 1%');
});

test('R4: the figures are split by time of day', async () => {
    const answer = (index, time) => (time === '08:00' || index < 16 ? {} : undefined);
    await storeHistory({ times: ['08:00', '14:00'], doses: { '2027-06-10': '10 mg' }, until, answer });
    expect(textOf(await read(30, '2027-06-30 07:00'))).toContain(
        'Sample med 10 mg 40 28 0 12 70% At 08:00 20 20 0 0 100% At 14:00 20 8 0 12 40%'
    );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+2'])('R6: the note %j stays text in a spreadsheet', async note => {
    await storeHistory({ name: '朝, "Утро"', doses: { [until]: '' }, until, answer: () => ({ note }) });
    const csv = reportCsv(await read(), i18n.t);
    expect(csv[0]).toBe('\ufeff');
    expect(parse(csv, { header: true }).data[0]).toMatchObject({ Medication: '朝, "Утро"', Note: `'${note}` });
});

test('R7: a pending dose has its column and stays out of the percentage', async () => {
    await storeHistory({ doses: { '2027-06-27': '10 mg' }, until });
    expect(textOf(await read())).toContain('Missed Pending Adherence Sample med 10 mg 4 3 0 0 1 100%');
});

test('a dose change gives two periods, and a break costs nothing', async () => {
    const breaks = [{ from: '2027-06-20', to: '2027-06-23' }];
    await storeHistory({ doses: { '2027-06-02': '18 mg', '2027-06-16': '27 mg' }, until, breaks });
    const text = textOf(await read(30, '2027-06-30 07:00'));
    expect(text).toContain('18 mg · 2 Jun – 15 Jun 14 14 0 0 100% 27 mg · 16 Jun – 29 Jun 10 10 0 0 100%');
    expect(text).toContain('Planned break: 20 Jun 2027 – 23 Jun 2027');
});

test('the usual time is right around midnight, and leaves out doses with no known time', async () => {
    const answers = [{ late: 20 }, { late: 40 }, { late: 70 }, { takenAt: undefined }];
    await storeHistory({ times: ['23:30'], doses: { '2027-06-26': '' }, until, answer: index => answers[index] });
    expect((await read()).medications[0].times[0]).toMatchObject({ usual: '00:10', timed: 3, withinHour: 2 });
});

test('the longest gap counts scheduled days with nothing taken', async () => {
    await storeHistory({
        doses: { '2027-06-20': '' },
        until,
        answer: n => ([1, 4, 5, 6].includes(n) ? undefined : {}),
    });
    const longestGap = { first: '2027-06-24', last: '2027-06-26', days: 3 };
    expect((await read()).medications[0].days).toEqual({ settled: 10, full: 6, longestGap });
});

test('a range is two dates in order, up to ten years apart', () => {
    expect(rangeProblem({ first: '2027-06-30', last: '2027-06-29' })).toBe('backwards');
    expect(rangeProblem({ first: '', last: '2027-06-29' })).toBe('incomplete');
    expect(rangeProblem({ first: '2017-06-30', last: '2027-06-30' })).toBeUndefined();
    expect(rangeProblem({ first: '2017-06-01', last: '2027-06-30' })).toBe('tooLong');
    expect(sinceReport('2027-07-04', '2027-06-30')).toEqual({ first: '2027-06-30', last: '2027-06-30' });
});
