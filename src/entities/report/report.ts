import { tally, type Tally } from '@entities/dose/adherence';
import { doseLog, dosesBetween, extrasBetween, type Dose } from '@entities/dose/dose';
import { medicationTable } from '@entities/medication/medication';
import { groupBy } from '@shared/lib/list';
import { store } from '@shared/lib/storage/instance';
import { daysFrom, lastDayOf, monthsFrom, type Day } from '@shared/lib/time/day';
import { todayAt, type Moment } from '@shared/lib/time/zone';
import { dayFigures, dosePeriods, timesOfDay, type DayFigures, type DosePeriod, type TimeFigures } from './figures';
import type { Range } from './range';

export interface MedicationReport {
    id: string;
    name: string;
    doses: Dose[];
    extras: Dose[];
    /** Cut to the report's range. */
    breaks: Range[];
    tally: Tally;
    periods: DosePeriod[];
    times: TimeFigures[];
    days: DayFigures;
}

export interface Report {
    range: Range;
    madeOn: Day;
    /** Those with something to show in the range, deleted ones included, by name. */
    medications: MedicationReport[];
    hasUnreadableDays: boolean;
}

const MONTHS_AT_A_TIME = 3;

const letScreenDraw = (): Promise<void> => new Promise(resolve => setTimeout(resolve));

const overlap = (a: Range, b: Range): Range => ({
    first: a.first > b.first ? a.first : b.first,
    last: a.last < b.last ? a.last : b.last,
});

/** Reads only the months in the range, and pauses between them in a long one. `onProgress` is given 0 to 1. */
export async function readReport(range: Range, at: Moment, onProgress?: (share: number) => void): Promise<Report> {
    const medications = await store.rows(medicationTable);
    const months = monthsFrom(range.first, range.last);
    const found: Dose[][] = [];
    let hasUnreadableDays = false;
    for (const [index, month] of months.entries()) {
        if (index && index % MONTHS_AT_A_TIME === 0) {
            onProgress?.(index / months.length);
            await letScreenDraw();
        }
        const { first, last } = overlap(range, { first: `${month}-01`, last: lastDayOf(month) });
        const records = await store.rows(doseLog, month);
        const doses = dosesBetween(medications, records, first, last, at);
        found.push(
            doses.filter(dose => dose.state !== 'pending' || dose.scheduledAt <= at.now),
            extrasBetween(medications, records, first, last)
        );
        hasUnreadableDays ||= daysFrom(first, last).some(day => store.isUnreadable(doseLog, day));
    }

    const byMedication = groupBy(found.flat(), dose => dose.medicationId);
    const reports = medications.map(({ id, name, breaks }): MedicationReport => {
        const all = byMedication.get(id) ?? [];
        const doses = all.filter(dose => !dose.extra);
        return {
            id,
            name,
            doses,
            extras: all.filter(dose => dose.extra),
            breaks: breaks
                .map(({ from, to }) => overlap(range, { first: from, last: to }))
                .filter(({ first, last }) => first <= last),
            tally: tally(doses),
            periods: dosePeriods(doses),
            times: timesOfDay(doses),
            days: dayFigures(doses),
        };
    });
    return {
        range,
        madeOn: todayAt(at),
        medications: reports
            .filter(({ doses, extras, breaks }) => doses.length + extras.length + breaks.length)
            .sort((a, b) => a.name.localeCompare(b.name)),
        hasUnreadableDays,
    };
}

export const withoutMedications = (report: Report, ids: readonly string[]): Report => ({
    ...report,
    medications: report.medications.filter(({ id }) => !ids.includes(id)),
});

/** Scheduled and extra doses together, oldest first. */
export const everyDose = ({ medications }: Report): Dose[] =>
    medications.flatMap(({ doses, extras }) => [...doses, ...extras]).sort((a, b) => a.scheduledAt - b.scheduledAt);
