import type { TFunction } from 'i18next';
import { lengthOf, type Range } from '../range';
import type { MedicationReport, Report } from '../report';
import { box, stroke, svg, type Canvas } from './canvas';
import { dotChart } from './dotChart';
import { drawMark, marksAmong, type ChartColors } from './marks';
import { monthChart } from './monthChart';

const MOST_DAYS_AS_DOTS = 92;

const isMonthly = (range: Range): boolean => lengthOf(range) > MOST_DAYS_AS_DOTS;

export const chartTitle = (range: Range, t: TFunction): string =>
    t(isMonthly(range) ? 'report.document.monthly' : 'report.document.chart');

/** SVG text, which both the screen and the printed page draw. */
export const chartSvg = (medication: MedicationReport, range: Range, canvas: Canvas, t: TFunction): string =>
    isMonthly(range) ? monthChart(medication, range, canvas, t) : dotChart(medication, range, canvas);

/** Explains only what the charts hold. */
export function chartKey(report: Report, colors: ChartColors, t: TFunction): { picture: string; text: string }[] {
    if (isMonthly(report.range)) return [];
    const entry = (drawing: string, text: string) => ({
        picture: svg({ width: 12, height: 12, colors }, [drawing]),
        text,
    });
    const marks = marksAmong(report.medications.flatMap(({ doses, extras }) => [...doses, ...extras]));
    const hasBreaks = report.medications.some(({ breaks }) => breaks.length);
    return [
        entry(stroke('M0 6h12', colors.muted), t('report.document.scheduledLine')),
        ...marks.map(mark => entry(drawMark(mark, { x: 6, y: 6 }, 3.2, colors), t(`report.mark.${mark}`))),
        ...(hasBreaks ? [entry(box(0, 0, 12, 12, colors.raised), t('report.mark.break'))] : []),
    ];
}
