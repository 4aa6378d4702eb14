import { tally, type Tally } from '@entities/dose/adherence';
import { doseTitle } from '@entities/dose/describeDose';
import { palettes } from '@shared/config/palette';
import { sum } from '@shared/lib/list';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { escape } from 'html-escaper';
import type { TFunction } from 'i18next';
import { chartKey, chartSvg, chartTitle } from '../chart/chart';
import type { ReportOptions } from '../options';
import type { MedicationReport, Report } from '../report';
import { DASH, describeAdherence, describeRange } from '../wording';
import { LINE, PAGE_WIDTH, textHeight, textWidth, type Block, type Section } from './pages';
import { heading, joined, paragraph, row, table, underLead, type Column } from './parts';

const FIGURE_WIDTH = 60;
const KEY_ENTRY_WIDTH = 29;

export function titleSection(report: Report, { name, bornOn }: ReportOptions, t: TFunction): Section {
    const range = escape(describeRange(report.range, 'long', t));
    const about = [
        name.trim(),
        bornOn && t('report.document.bornOn', { day: formatDay(bornOn, 'long') }),
        t('report.document.madeOn', { day: formatDay(report.madeOn, 'long') }),
    ];
    const lines = [
        about.filter(Boolean).join(' · '),
        report.medications.some(({ doses }) => doses.length) ? '' : t('report.document.empty'),
        report.hasUnreadableDays ? t('report.document.unreadable') : '',
    ];
    return {
        head: { html: `<h1>${escape(t('report.document.title'))}</h1><div class="range">${range}</div>`, height: 48 },
        blocks: lines.filter(Boolean).map(paragraph),
    };
}

export function figuresSection({ medications, range }: Report, t: TFunction): Section {
    const hasPending = medications.some(one => one.tally.pending);
    const states = (['taken', 'skipped', 'missed', 'pending'] as const).filter(one => one !== 'pending' || hasPending);
    const titles = [
        t('report.column.scheduled'),
        ...states.map(state => t(`report.mark.${state}`)),
        t('report.column.adherence'),
    ];
    const columns: Column[] = [
        { title: t('report.column.medication'), width: PAGE_WIDTH - titles.length * FIGURE_WIDTH },
        ...titles.map(title => ({ title, width: FIGURE_WIDTH, isNumber: true })),
    ];
    const line = (title: string, counts: Tally, kind: 'total' | 'part'): Block =>
        row(
            columns,
            [title, `${counts.scheduled}`, ...states.map(state => `${counts[state]}`), describeAdherence(counts, t)],
            kind
        );
    const dateStyle = range.first.slice(0, 4) === range.last.slice(0, 4) ? 'short' : 'medium';

    const blocksOf = ({ name, periods, times, tally: total }: MedicationReport): Block[] => {
        const title = periods.length === 1 ? doseTitle({ name, doseText: periods[0]?.doseText ?? '' }) : name;
        const rows = [
            ...(periods.length > 1 ? periods : []).map(period =>
                line(`${period.doseText || DASH} · ${describeRange(period, dateStyle, t)}`, period.tally, 'part')
            ),
            ...(times.length > 1 ? times : []).map(slot =>
                line(t('report.document.atTime', { time: formatTime(slot.time) }), slot.tally, 'part')
            ),
        ];
        return underLead(line(title, total, 'total'), rows);
    };
    const blocks = medications.length
        ? medications.flatMap(blocksOf)
        : [line(t('report.document.all'), tally([]), 'total')];
    return table(t('report.document.doses'), columns, blocks);
}

export function chartSection(report: Report, t: TFunction): Section {
    const colors = palettes.light;
    // Three charts have to share page one with the table.
    const canvas = { width: PAGE_WIDTH, height: report.medications.length < 3 ? 150 : 100, colors };
    const entries = chartKey(report, colors, t);
    const key = entries.map(({ picture, text }) => `<span>${picture}${escape(text)}</span>`);
    const keyWidth = sum(entries.map(({ text }) => textWidth(text, 10) + KEY_ENTRY_WIDTH));
    return {
        head: joined([
            heading(chartTitle(report.range, t)),
            { html: `<div class="key">${key.join('')}</div>`, height: Math.ceil(keyWidth / PAGE_WIDTH) * LINE },
        ]),
        blocks: report.medications.map(medication => ({
            html: `<h3>${escape(medication.name)}</h3>${chartSvg(medication, report.range, canvas, t)}`,
            height: textHeight(medication.name) + 3 + canvas.height,
        })),
    };
}
