import type { Dose } from '@entities/dose/dose';
import { clamp } from '@shared/lib/list';
import { daysBetween, minutesOf, shiftDay, timeAt, type Day } from '@shared/lib/time/day';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { minutesLate } from '../figures';
import { lengthOf, type Range } from '../range';
import type { MedicationReport } from '../report';
import { box, label, LABEL_SIZE, stroke, svg, type Canvas } from './canvas';
import { drawMark, markOf, rounded } from './marks';

const LEFT = 50;
const TOP = 14;
const BOTTOM = 15;
const DATE_SPACING = 56;
const HOUR_SPACING = 15;
const HOUR_STEPS = [1, 2, 3, 4, 6, 12, 24];

// Counted from the start of the dose's own day, so a dose taken after midnight is drawn just below its line.
const minuteOf = (dose: Dose): number => minutesOf(dose.time) + clamp(minutesLate(dose) ?? 0, -1440, 1440);

/** Dates across and time of day down, with a mark for each dose. */
export function dotChart({ doses, extras, breaks, periods }: MedicationReport, range: Range, canvas: Canvas): string {
    const { width, height, colors } = canvas;
    const all = [...doses, ...extras];
    const minutes = all.length ? all.flatMap(dose => [minutesOf(dose.time), minuteOf(dose)]) : [12 * 60];
    const firstHour = Math.floor((Math.min(...minutes) - 45) / 60);
    const hours = Math.ceil((Math.max(...minutes) + 45) / 60) - firstHour;
    const floor = height - BOTTOM;
    const hourHeight = (floor - TOP) / hours;
    const days = lengthOf(range);
    const dayWidth = (width - LEFT) / days;
    const x = (day: Day): number => rounded(LEFT + daysBetween(range.first, day) * dayWidth);
    const y = (minute: number): number => rounded(TOP + (minute / 60 - firstHour) * hourHeight);

    const parts = breaks.map(span => box(x(span.first), TOP, lengthOf(span) * dayWidth, floor - TOP, colors.raised));

    const hourStep = HOUR_STEPS.find(step => step * hourHeight >= HOUR_SPACING) ?? 24;
    for (let hour = Math.ceil(firstHour / hourStep) * hourStep; hour <= firstHour + hours; hour += hourStep)
        parts.push(label(formatTime(timeAt(hour * 60)), LEFT - 5, y(hour * 60) + 3, colors.muted, 'end'));

    parts.push(stroke(`M${LEFT} ${TOP}V${floor}H${width}`, colors.line));
    for (let index = 0; index < days; index += Math.ceil(DATE_SPACING / dayWidth)) {
        const day = shiftDay(range.first, index);
        const middle = rounded(x(day) + dayWidth / 2);
        if (middle > width - DATE_SPACING / 3) break;
        parts.push(stroke(`M${middle} ${floor}v3`, colors.muted));
        parts.push(label(formatDay(day, 'short'), middle, height - 2, colors.muted, 'middle'));
    }

    const scheduled = doses.map(dose => `M${x(dose.day)} ${y(minutesOf(dose.time))}h${rounded(dayWidth)}`);
    if (scheduled.length) parts.push(stroke(scheduled.join(''), colors.muted));

    periods.forEach(({ first, doseText }, index) => {
        const next = periods[index + 1];
        const end = next ? x(next.first) : width;
        const fits = doseText.length * LABEL_SIZE * 0.6 <= end - x(first) - 4;
        if (index) parts.push(stroke(`M${x(first)} 1V${floor}`, colors.ink, '3 2'));
        // A dose is never shown cut short: the table has it in full.
        if (fits) parts.push(label(doseText, x(first) + 3, TOP - 4, colors.ink));
    });

    const size = clamp(dayWidth * 0.32, 1.5, 3.2);
    for (const dose of all)
        parts.push(drawMark(markOf(dose), { x: x(dose.day) + dayWidth / 2, y: y(minuteOf(dose)) }, size, colors));
    return svg(canvas, parts);
}
