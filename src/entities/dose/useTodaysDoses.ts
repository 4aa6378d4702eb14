import { medicationTable } from '@entities/medication/medication';
import { useMonths, useRows } from '@shared/lib/storage/hooks';
import { store } from '@shared/lib/storage/instance';
import { useMoment } from '@shared/lib/time/clock';
import { monthsFrom, shiftDay, type Day } from '@shared/lib/time/day';
import { todayAt } from '@shared/lib/time/zone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { doseLog, dosesBetween, extrasBetween, type Dose } from './dose';
import { describeLastTaken, lastTaken } from './lastTaken';
import { shownToday } from './today';

const LAST_TAKEN_DAYS = 14;

interface TodaysDoses {
    today: Day;
    now: number;
    doses: Dose[];
    extras: Dose[];
    /** Stored answers were lost to damage, so a dose that looks pending may have been logged. */
    isIncomplete: boolean;
    /** "last taken 12:10", or nothing when it wasn't taken in the last two weeks. */
    lastTakenText(medicationId: string): string | undefined;
}

/** Undefined until the log has been read, so that a logged dose is never shown as pending. */
export function useTodaysDoses(): TodaysDoses | undefined {
    const { t } = useTranslation();
    const at = useMoment();
    const today = todayAt(at);
    const since = shiftDay(today, -LAST_TAKEN_DAYS);
    const medications = useRows(medicationTable);
    // Tomorrow's records exist after a flight back over the date line.
    const stored = useMonths(doseLog, monthsFrom(since, shiftDay(today, 1)));

    return useMemo(() => {
        if (!stored) return undefined;
        const records = stored.filter(record => record.day >= since);
        return {
            today,
            now: at.now,
            doses: shownToday(dosesBetween(medications, records, shiftDay(today, -1), today, at), at),
            extras: extrasBetween(medications, records, today, today),
            isIncomplete: store.isUnreadable(doseLog, today),
            lastTakenText(medicationId) {
                const record = lastTaken(records, medicationId);
                return record && describeLastTaken(record, today, t);
            },
        };
    }, [stored, medications, at, today, since, t]);
}
