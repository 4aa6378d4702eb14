import { formatTime } from '@shared/lib/time/format';
import { wallClock } from '@shared/lib/time/zone';
import type { TFunction } from 'i18next';
import type { Dose } from './dose';

/** "Sample med 18 mg" */
export const doseTitle = ({ name, doseText }: Pick<Dose, 'name' | 'doseText'>): string => `${name} ${doseText}`.trim();

/** "Taken 08:12", by the clock of the place where it was logged. */
export const describeState = (
    { state, takenAt, zone }: Pick<Dose, 'state' | 'takenAt' | 'zone'>,
    t: TFunction
): string =>
    takenAt === undefined
        ? t(`meds.state.${state}`)
        : t('meds.takenAt', { time: formatTime(wallClock(takenAt, zone).time) });
