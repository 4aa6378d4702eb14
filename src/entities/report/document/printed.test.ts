import { i18n } from '@shared/config/i18n';
import { paperFor } from '@shared/lib/printing/paper';
import { storeHistory } from '@test/support/doseHistory';
import { at } from '@test/support/moments';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { reportDocument } from '../options';
import { lastDays } from '../range';
import { readReport } from '../report';
import { reportHtml } from './reportHtml';

const FOLDER = resolve('.cache/reports');
const CHROMIUM = process.env.CHROMIUM_PATH ?? 'chromium';
const FLAGS = ['--headless', '--no-sandbox', '--disable-background-networking', '--no-pdf-header-footer'];
const canPrint = !spawnSync(CHROMIUM, ['--version']).error && !spawnSync('pdftotext', ['-v']).error;
const until = '2027-06-29';

/** Each page's text, from a real PDF that stays in FOLDER to be looked at. */
async function print(name: string, country: string, days: number, options = {}) {
    const report = await readReport(lastDays(days, '2027-06-30'), at('2027-06-30 12:00'));
    const path = `${FOLDER}/${name}-${country}`;
    mkdirSync(FOLDER, { recursive: true });
    writeFileSync(
        `${path}.html`,
        reportHtml(report, { ...reportDocument.initial, ...options }, paperFor(country), i18n.t)
    );
    execFileSync(CHROMIUM, [...FLAGS, `--print-to-pdf=${path}.pdf`, `file://${path}.html`], { stdio: 'ignore' });
    const text = execFileSync('pdftotext', ['-layout', `${path}.pdf`, '-'], { encoding: 'utf8', maxBuffer: 2 ** 26 });
    const pages = text
        .split('\f')
        .slice(0, -1)
        .map(page => page.replace(/\s+/g, ' ').trim());
    pages.forEach((page, index) => {
        expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
        expect(page).toMatch(/not a medical device\. Ask your doctor about doses\.$/);
    });
    return pages;
}

function answer(index: number) {
    if (index % 13 === 5) return undefined;
    if (index % 17 === 9) return { state: 'skipped', reason: 'sideEffects', note: 'Headache all morning' } as const;
    return { late: ((index * 37) % 95) - 20, addedLater: index === 12 };
}

(canPrint ? describe : describe.skip).each(['GB', 'US'])('printed with Chromium and poppler, in %s', country => {
    test('one medication with 3 taken and 1 skipped shows 75%, and can list every dose', async () => {
        const oneSkipped = index => (index === 1 ? { state: 'skipped' as const } : { late: index * 12 });
        await storeHistory({ doses: { '2027-06-27': '10 mg' }, until: '2027-06-30', answer: oneSkipped });
        const pages = await print('one', country, 30, { appendix: true });
        expect(pages).toHaveLength(1);
        expect(pages[0]).toContain('Sample med 10 mg 4 3 1 0 75%');
        expect(pages[0]).toContain('08:00 Sample med 10 mg Taken 08:36');
    });

    test('R5: three medications share page one, and names are printed exactly', async () => {
        const names = ['Methylphenidate', 'Guanfacine', 'Атомоксетин <b>10 mg</b> & 朝'];
        const doses = { '2027-05-01': '18 mg', '2027-06-09': '27 mg', '2027-06-22': '36 mg' };
        const breaks = [{ from: '2027-06-12', to: '2027-06-14' }];
        for (const name of names) await storeHistory({ name, times: ['08:00', '14:00'], doses, until, breaks, answer });
        const [first] = await print('titration', country, 30, { name: 'Sam Doe', questions: 'Is 14:00 too late?' });
        // Once in the table, and once over its chart.
        for (const name of names) expect(first.split('Timing')[0].split(name)).toHaveLength(3);
    });

    test('R8: 12 medications over a year keep their rows, headings and page numbers', async () => {
        for (let number = 1; number <= 12; number++) {
            const name = `Medication ${number} ${'Атомоксетин 朝の薬 '.repeat(number % 4)}`.trim();
            await storeHistory({ name, doses: { '2026-07-01': '5 mg', '2027-01-10': '10 mg' }, until, answer });
        }
        const pages = await print('year', country, 365);
        for (const page of pages)
            expect(page).toMatch(/^(Medication report|Doses|Adherence by|Timing|Details|Extra|About)/);
        expect(pages.join(' ').match(/Headache/g)).toHaveLength(12 * 20);
    });
});
