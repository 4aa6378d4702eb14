import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY, dayNumber, MINUTE, minutesOf, type Day, type Instant, type TimeOfDay } from './day';

/** An instant and the IANA zone that the phone was in. Rules are handed one and never read the clock. */
export interface Moment {
    now: Instant;
    zone: string;
}

const WEEK = 7 * DAY;
const weeklyOffsets = new Map<string, number>();

function lookUpOffset(instant: Instant, zone: string): number {
    const offset = formatInTimeZone(instant, zone, 'xxx');
    return (offset.startsWith('-') ? -1 : 1) * minutesOf(offset.slice(1)) * MINUTE;
}

function offsetInWeek(week: number, zone: string): number {
    const key = `${week} ${zone}`;
    const offset = weeklyOffsets.get(key) ?? lookUpOffset(week * WEEK, zone);
    weeklyOffsets.set(key, offset);
    return offset;
}

// A look-up is slow and a report needs thousands, so only weeks in which the clocks change pay for each one.
function offsetAt(instant: Instant, zone: string): number {
    const week = Math.floor(instant / WEEK);
    const offset = offsetInWeek(week, zone);
    return offset === offsetInWeek(week + 1, zone) ? offset : lookUpOffset(instant, zone);
}

/** What the calendar and the clock on the wall say. */
export function wallClock(instant: Instant, zone: string): { day: Day; time: TimeOfDay } {
    const text = new Date(instant + offsetAt(instant, zone)).toISOString();
    return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export const todayAt = ({ now, zone }: Moment): Day => wallClock(now, zone).day;

/** A time that the clocks skip moves forward with them (02:30 becomes 03:30); one that happens twice is the first. */
export function instantOf(day: Day, time: TimeOfDay, zone: string): Instant {
    const wall = dayNumber(day) * DAY + minutesOf(time) * MINUTE;
    const before = offsetAt(wall - DAY, zone);
    const after = offsetAt(wall + DAY, zone);
    if (before === after || offsetAt(wall - before, zone) === before) return wall - before;
    return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}
