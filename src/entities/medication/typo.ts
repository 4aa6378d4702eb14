import type { Day } from '@shared/lib/time/day';
import type { Medication, Schedule } from './medication';
import { isSameSchedule, nearestVersion, periodsOf } from './schedule';

const timing = ({ slots, weekdays }: Schedule): Schedule => ({
    doseText: '',
    slots: slots.map(({ id, time }) => ({ id, time })),
    weekdays,
});

/** Only dose texts can be typos: other times or weekdays would change which doses the past had. */
export const differsInTextOnly = (a: Schedule, b: Schedule): boolean => isSameSchedule(timing(a), timing(b));

interface TypoFix {
    medication: Medication;
    /** The first day that had the wrong text. */
    from: Day;
    /** Gives a dose of those days its right text. */
    fix<T extends { time: string; doseText: string }>(dose: T): T;
}

/** Rewrites the dose texts of the current period, back to its start. */
export function withTypoFixed(medication: Medication, right: Schedule, today: Day): TypoFix {
    const wrong = nearestVersion(medication, today);
    const from = periodsOf(medication).reduce((start, one) => (one.from <= wrong.from ? one.from : start), wrong.from);
    const textAt = ({ slots, doseText }: Schedule, time: string): string =>
        slots.find(slot => slot.time === time)?.doseText ?? doseText;
    const fix: TypoFix['fix'] = dose =>
        dose.doseText === textAt(wrong, dose.time) ? { ...dose, doseText: textAt(right, dose.time) } : dose;

    const versions = medication.versions.map(version =>
        version.from < from || version.from > wrong.from
            ? version
            : {
                  ...version,
                  doseText: right.doseText,
                  slots: version.slots.map((slot, index) => ({ ...slot, doseText: right.slots[index]?.doseText })),
                  firstDaySlots: version.firstDaySlots?.map(fix),
              }
    );
    return { medication: { ...medication, versions }, from, fix };
}
