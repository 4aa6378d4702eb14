import { formatTime, formatWeekday, weekInOrder } from '@shared/lib/time/format';
import type { Schedule } from './medication';

/** "18 mg · 08:00, 13:00 (5 mg) · Mon, Tue". Weekdays are left out when it is every day. */
export function describeSchedule({ doseText, slots, weekdays }: Schedule): string {
    const times = slots.map(slot => formatTime(slot.time) + (slot.doseText ? ` (${slot.doseText})` : ''));
    const days = weekdays.length < 7 ? weekInOrder().filter(day => weekdays.includes(day)) : [];
    return [doseText, times.join(', '), days.map(day => formatWeekday(day, 'short')).join(', ')]
        .filter(Boolean)
        .join(' · ');
}
