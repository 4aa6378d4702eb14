import { tally, type Tally } from '@entities/dose/adherence';
import type { Dose } from '@entities/dose/dose';
import { groupBy, median } from '@shared/lib/list';
import { daysBetween, MINUTE, minutesOf, timeAt, type Day, type TimeOfDay } from '@shared/lib/time/day';
import type { Range } from './range';

// Each function takes one medication's scheduled doses, oldest first.

export interface DosePeriod extends Range {
    /** "18 mg", or "18 mg + 5 mg" when it differs over the day. */
    doseText: string;
    tally: Tally;
}

export interface TimeFigures {
    time: TimeOfDay;
    tally: Tally;
    /** How many doses were taken at a known time. Only they are in the two figures below. */
    timed: number;
    withinHour: number;
    usual: TimeOfDay | undefined;
}

export interface DayFigures {
    /** Days with nothing left pending. */
    settled: number;
    full: number;
    longestGap: (Range & { days: number }) | undefined;
}

/** Measured from the scheduled instant, so that 00:20 for a 23:00 dose is 80 minutes late and not a day early. */
export const minutesLate = ({ state, takenAt, scheduledAt }: Dose): number | undefined =>
    state === 'taken' && takenAt !== undefined ? Math.floor((takenAt - scheduledAt) / MINUTE) : undefined;

/** A period ends when the dose changes. Moving a time of day does not end one. */
export function dosePeriods(doses: readonly Dose[]): DosePeriod[] {
    const runs: { first: Day; last: Day; doses: Dose[]; slots: Map<string, Dose> }[] = [];
    for (const dose of doses) {
        let run = runs.at(-1);
        if (!run || changesDose(dose, run.slots, run.first))
            runs.push((run = { first: dose.day, last: dose.day, doses: [], slots: new Map() }));
        run.last = dose.day;
        run.doses.push(dose);
        run.slots.set(dose.slotId, dose);
    }
    return runs.map(run => {
        const texts = [...run.slots.values()].sort((a, b) => a.time.localeCompare(b.time)).map(dose => dose.doseText);
        return {
            first: run.first,
            last: run.last,
            doseText: [...new Set(texts)].filter(Boolean).join(' + '),
            tally: tally(run.doses),
        };
    });
}

function changesDose(dose: Dose, slots: ReadonlyMap<string, Dose>, periodStart: Day): boolean {
    const before = slots.get(dose.slotId);
    if (before) return before.doseText !== dose.doseText;
    // A period that began at midday meets its morning dose only on the next day.
    return daysBetween(periodStart, dose.day) > 1 && ![...slots.values()].some(one => one.doseText === dose.doseText);
}

export function timesOfDay(doses: readonly Dose[]): TimeFigures[] {
    return [...groupBy(doses, dose => dose.time)]
        .sort(([a], [b]) => a.localeCompare(b))
        .map(([time, group]) => {
            const delays = group.map(minutesLate).filter(delay => delay !== undefined);
            const middle = median(delays);
            return {
                time,
                tally: tally(group),
                timed: delays.length,
                withinHour: delays.filter(delay => Math.abs(delay) <= 60).length,
                usual: middle === undefined ? undefined : timeAt(minutesOf(time) + Math.round(middle)),
            };
        });
}

/** A gap is a run of scheduled days with no dose taken. Days off neither add to one nor end it. */
export function dayFigures(doses: readonly Dose[]): DayFigures {
    const figures: DayFigures = { settled: 0, full: 0, longestGap: undefined };
    let gap: DayFigures['longestGap'];
    for (const [day, group] of groupBy(doses, dose => dose.day)) {
        const { scheduled, taken, pending } = tally(group);
        if (pending) continue;
        figures.settled++;
        if (taken === scheduled) figures.full++;
        gap = taken ? undefined : { first: gap?.first ?? day, last: day, days: (gap?.days ?? 0) + 1 };
        if (gap && gap.days > (figures.longestGap?.days ?? 0)) figures.longestGap = gap;
    }
    return figures;
}
