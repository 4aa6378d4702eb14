import { adherence, tally } from '@entities/dose/adherence';
import { groupBy } from '@shared/lib/list';
import { monthOf, monthsFrom } from '@shared/lib/time/day';
import { formatDay } from '@shared/lib/time/format';
import type { TFunction } from 'i18next';
import type { Range } from '../range';
import type { MedicationReport } from '../report';
import { describeAdherence } from '../wording';
import { box, label, stroke, svg, type Canvas } from './canvas';

const LEFT = 36;
const TOP = 14;
const BOTTOM = 15;
const MONTH_SPACING = 64;
const FIGURE_WIDTH = 30;

/** A bar of adherence for each month. */
export function monthChart({ doses }: MedicationReport, range: Range, canvas: Canvas, t: TFunction): string {
    const { width, height, colors } = canvas;
    const months = monthsFrom(range.first, range.last);
    const byMonth = groupBy(doses, dose => monthOf(dose.day));
    const step = (width - LEFT) / months.length;
    const floor = height - BOTTOM;
    const y = (percent: number): number => floor - (percent / 100) * (floor - TOP);

    const parts = [0, 50, 100].flatMap(percent => [
        stroke(`M${LEFT} ${y(percent)}H${percent ? LEFT + 4 : width}`, colors.line),
        label(t('report.percent', { percent }), LEFT - 4, y(percent) + 3, colors.muted, 'end'),
    ]);
    months.forEach((month, index) => {
        const counts = tally(byMonth.get(month) ?? []);
        const top = y(adherence(counts) ?? 0);
        const middle = LEFT + (index + 0.5) * step;
        parts.push(box(middle - step * 0.25, top, step * 0.5, floor - top, colors.muted));
        if (step >= FIGURE_WIDTH)
            parts.push(label(describeAdherence(counts, t), middle, top - 3, colors.ink, 'middle'));
        if (index % Math.ceil(MONTH_SPACING / step) === 0 && middle < width - MONTH_SPACING / 2.8)
            parts.push(label(formatDay(month, 'shortMonth'), middle, height - 2, colors.muted, 'middle'));
    });
    return svg(canvas, parts);
}
