import { doseTitle } from '@entities/dose/describeDose';
import { SKIP_REASONS, type Dose } from '@entities/dose/dose';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { wallClock } from '@shared/lib/time/zone';
import type { TFunction } from 'i18next';
import type { MedicationReport, Report } from '../report';
import { describeAdherence, describeEntry, describeRange, describeReason, describeStatus } from '../wording';
import { PAGE_WIDTH, type Section } from './pages';
import { heading, paragraph, row, table, underLead } from './parts';

export function timingSection({ medications }: Report, t: TFunction): Section {
    const columns = [
        { title: t('report.column.medication'), width: 300 },
        ...(['scheduled', 'usual', 'withinHour', 'timed'] as const).map(key => ({
            title: t(`report.column.${key}`),
            width: 90,
            isNumber: true,
        })),
    ];
    const rows = medications.flatMap(({ name, times }) =>
        times.flatMap(({ time, usual, timed, withinHour }) => {
            if (!usual) return [];
            const share = describeAdherence({ taken: withinHour, skipped: 0, missed: timed - withinHour }, t);
            return row(columns, [name, formatTime(time), formatTime(usual), share, `${timed}`], 'plain');
        })
    );
    return table(t('report.document.timing'), columns, rows);
}

function factsAbout({ doses, extras, breaks, days, tally }: MedicationReport, t: TFunction): string[] {
    const counted = (label: string, value: number): string => (value ? t('report.labelled', { label, value }) : '');
    const gap = days.longestGap;
    const reasons = SKIP_REASONS.map(reason => ({ reason, count: doses.filter(dose => dose.reason === reason).length }))
        .filter(({ count }) => count)
        .map(({ reason, count }) => `${t(`report.reason.${reason}`)} (${count})`);
    return [
        days.settled ? t('report.document.fullDays', { full: days.full, days: days.settled }) : '',
        gap ? t('report.document.longestGap', { count: gap.days, span: describeRange(gap, 'medium', t) }) : '',
        reasons.length ? t('report.labelled', { label: t('report.column.reason'), value: reasons.join(', ') }) : '',
        counted(t('report.mark.extra'), extras.length),
        counted(t('report.entry.added'), tally.addedLater),
        counted(t('report.entry.changed'), tally.changedLater),
        ...breaks.map(span =>
            t('report.labelled', { label: t('report.mark.break'), value: describeRange(span, 'medium', t) })
        ),
    ].filter(Boolean);
}

export function factsSection({ medications }: Report, t: TFunction): Section {
    const columns = [{ title: '', width: PAGE_WIDTH }];
    const blocks = medications.flatMap(medication => {
        const rows = factsAbout(medication, t).map(fact => row(columns, [fact], 'part'));
        return rows.length ? underLead(row(columns, [medication.name], 'total'), rows) : [];
    });
    return table(t('report.document.details'), columns, blocks);
}

function describeTaken({ takenAt, zone, day }: Dose): string {
    if (takenAt === undefined) return '';
    const clock = wallClock(takenAt, zone);
    return formatTime(clock.time) + (clock.day === day ? '' : ` (${formatDay(clock.day, 'short')})`);
}

/** One row a dose. */
export function doseListSection(title: string, doses: readonly Dose[], t: TFunction): Section {
    const widths = { date: 92, scheduled: 68, medication: 170, state: 80, takenAt: 70, note: 180 };
    const columns = (Object.keys(widths) as (keyof typeof widths)[]).map(key => ({
        title: t(`report.column.${key}`),
        width: widths[key],
    }));
    const rows = doses.map(dose => {
        const cells = [
            formatDay(dose.day, 'medium'),
            dose.extra ? '' : formatTime(dose.time),
            doseTitle(dose),
            describeStatus(dose, t),
            describeTaken(dose),
            [describeReason(dose, t), dose.note, describeEntry(dose, t)].filter(Boolean).join(' · '),
        ];
        return row(columns, cells, 'plain');
    });
    return table(title, columns, rows);
}

export const textSection = (title: string, lines: readonly string[]): Section => ({
    head: heading(title),
    blocks: lines.filter(line => line.trim()).map(paragraph),
});
