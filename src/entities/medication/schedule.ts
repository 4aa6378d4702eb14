import { shiftDay, weekdayOf, type Day } from '@shared/lib/time/day';
import type { Medication, Schedule, ScheduleVersion, Slot } from './medication';

export type DaySlot = Required<Slot>;

const versionOn = ({ versions }: Medication, day: Day): ScheduleVersion | undefined =>
    versions.filter(({ from }) => from <= day).at(-1);

/** The version in force, or else the one that is about to start. The schema guarantees that there is one. */
export const nearestVersion = (medication: Medication, day: Day): ScheduleVersion =>
    versionOn(medication, day) ?? (medication.versions[0] as ScheduleVersion);

export const isOnBreak = ({ breaks }: Medication, day: Day): boolean =>
    breaks.some(({ from, to }) => from <= day && day <= to);

const withDoseTexts = ({ slots, doseText }: Schedule): DaySlot[] =>
    slots.map(slot => ({ id: slot.id, time: slot.time, doseText: slot.doseText ?? doseText }));

export const regularSlots = (schedule: Schedule, day: Day): DaySlot[] =>
    schedule.weekdays.includes(weekdayOf(day)) ? withDoseTexts(schedule) : [];

/** What is scheduled on a day, earliest first. */
export function slotsOn(medication: Medication, day: Day): DaySlot[] {
    const version = versionOn(medication, day);
    if (!version || isOnBreak(medication, day)) return [];
    const slots = (version.from === day && version.firstDaySlots) || regularSlots(version, day);
    const { deleted } = medication;
    if (!deleted || day < deleted.lastDay) return slots;
    return day === deleted.lastDay ? slots.filter(slot => slot.time <= deleted.lastTime) : [];
}

const fingerprint = (schedule: Schedule): string =>
    JSON.stringify([withDoseTexts(schedule).map(slot => [slot.time, slot.doseText]), schedule.weekdays]);

export const isSameSchedule = (a: Schedule, b: Schedule): boolean => fingerprint(a) === fingerprint(b);

export interface Period extends Schedule {
    from: Day;
    /** Missing while it is still in force. */
    to?: Day;
}

/** The stretches with one schedule, oldest first. Each after the first starts with a change. */
export function periodsOf({ versions, deleted }: Medication): Period[] {
    const periods: Period[] = [];
    for (const { from, doseText, slots, weekdays } of versions) {
        const period = { from, to: deleted?.on, doseText, slots, weekdays };
        const last = periods.at(-1);
        if (last && isSameSchedule(last, period)) continue;
        if (last) last.to = shiftDay(from, -1);
        periods.push(period);
    }
    return periods;
}
