import { doseId, doseLog, type DoseRecord } from '@entities/dose/dose';
import { medicationTable, type Medication } from '@entities/medication/medication';
import { slotsOn } from '@entities/medication/schedule';
import { store } from '@shared/lib/storage/instance';
import { daysFrom, MINUTE } from '@shared/lib/time/day';
import { at } from './moments';

interface History {
    name?: string;
    times?: string[];
    /** The dose from each day on. */
    doses: Record<string, string>;
    until: string;
    breaks?: Medication['breaks'];
    /** What was logged for the nth dose: by default taken on time, and nothing when undefined. */
    answer?: (index: number, time: string) => (Partial<DoseRecord> & { late?: number }) | undefined;
}

/** Stores a daily medication together with what was logged for it. */
export function storeHistory({
    name = 'Sample med',
    times = ['08:00'],
    doses,
    until,
    breaks = [],
    answer = () => ({}),
}: History) {
    const slots = times.map(time => ({ id: time, time }));
    const versions = Object.entries(doses).map(([from, doseText]) => ({
        from,
        doseText,
        slots,
        weekdays: [0, 1, 2, 3, 4, 5, 6],
    }));
    const medication = { id: name, name, remind: false, createdAt: 0, versions, breaks };
    const due = daysFrom(versions[0].from, until).flatMap(day => slotsOn(medication, day).map(slot => ({ day, slot })));
    return store.transact(tx => {
        tx.put(medicationTable, medication);
        due.forEach(({ day, slot: { time, doseText } }, index) => {
            const logged = answer(index, time);
            if (!logged) return;
            const { now, zone } = at(`${day} ${time}`);
            const { late = 0, state = 'taken', ...rest } = logged;
            const takenAt = state === 'taken' ? now + late * MINUTE : undefined;
            const dose = { id: doseId(day, name, time), medicationId: name, slotId: time, day, time, doseText };
            tx.put(doseLog, { ...dose, scheduledAt: now, loggedAt: now, zone, state, takenAt, ...rest });
        });
    });
}
