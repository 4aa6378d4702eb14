import { shiftDay, weekdayOf, type Day } from '@shared/lib/time/day';
import type { Medication, Schedule, ScheduleVersion, Slot } from './medication';

export type DaySlot = Required<Slot>;

export function versionOn({ versions }: Medication, day: Day): ScheduleVersion | undefined {
    for (let index = versions.length - 1; index >= 0; index--) if (versions[index].from <= day) return versions[index];
    return undefined;
}

/** The version in force, or else the one that is about to start. */
export const nearestVersion = (medication: Medication, day: Day): ScheduleVersion =>
    versionOn(medication, day) ?? medication.versions[0];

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
    return versions
        .filter((version, index) => !index || !isSameSchedule(version, versions[index - 1]))
        .map(({ from, doseText, slots, weekdays }, index, changes) => ({
            from,
            to: changes[index + 1] ? shiftDay(changes[index + 1].from, -1) : deleted?.on,
            doseText,
            slots,
            weekdays,
        }));
}
