import { shiftDay, type Day } from '@shared/lib/time/day';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { wallClock } from '@shared/lib/time/zone';
import type { TFunction } from 'i18next';
import type { DoseRecord } from './dose';

const whenOf = (record: DoseRecord): number => record.takenAt ?? record.scheduledAt;

/** The latest dose of a medication that was taken, extra doses included. */
export function lastTaken(records: readonly DoseRecord[], medicationId: string): DoseRecord | undefined {
    let latest: DoseRecord | undefined;
    for (const record of records)
        if (record.medicationId === medicationId && record.state === 'taken')
            if (!latest || whenOf(record) > whenOf(latest)) latest = record;
    return latest;
}

/** "last taken 12:10", with its day unless that is `today`. */
export function describeLastTaken(record: DoseRecord, today: Day, t: TFunction): string {
    if (record.takenAt === undefined) return t('meds.lastTaken.noTime', { day: formatDay(record.day, 'weekday') });
    const clock = wallClock(record.takenAt, record.zone);
    const time = formatTime(clock.time);
    if (clock.day === today) return t('meds.lastTaken.today', { time });
    if (clock.day === shiftDay(today, -1)) return t('meds.lastTaken.yesterday', { time });
    return t('meds.lastTaken.earlier', { day: formatDay(clock.day, 'weekday'), time });
}
