import { medicationTable, type Medication } from '@entities/medication/medication';
import { store } from '@shared/lib/storage/instance';

/** Daily since `from`. Its id is its name, and each slot's id is its first time. */
export const dailyMedication = (name: string, times: string[], from = '2027-05-04'): Medication => ({
    id: name,
    name,
    remind: true,
    createdAt: Date.parse(from),
    versions: [
        { from, doseText: '18 mg', slots: times.map(time => ({ id: time, time })), weekdays: [0, 1, 2, 3, 4, 5, 6] },
    ],
    breaks: [],
});

export const storeMedications = (...medications: Medication[]) =>
    store.transact(tx => medications.forEach(medication => tx.put(medicationTable, medication)));
