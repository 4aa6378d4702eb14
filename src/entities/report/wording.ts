import { adherence, type Tally } from '@entities/dose/adherence';
import type { Dose } from '@entities/dose/dose';
import { formatDay } from '@shared/lib/time/format';
import type { TFunction } from 'i18next';
import type { Range } from './range';

export const DASH = '–';

export function describeAdherence(counts: Pick<Tally, 'taken' | 'skipped' | 'missed'>, t: TFunction): string {
    const percent = adherence(counts);
    return percent === undefined ? DASH : t('report.percent', { percent });
}

export const describeRange = ({ first, last }: Range, style: 'short' | 'medium' | 'long', t: TFunction): string =>
    first === last
        ? formatDay(first, style)
        : t('report.range.span', { first: formatDay(first, style), last: formatDay(last, style) });

export const describeStatus = (dose: Dose, t: TFunction): string =>
    t(`report.mark.${dose.extra ? 'extra' : dose.state}`);

export const describeReason = ({ reason }: Dose, t: TFunction): string => (reason ? t(`report.reason.${reason}`) : '');

export const describeEntry = ({ addedLater, firstAnswer }: Dose, t: TFunction): string =>
    [addedLater && t('report.entry.added'), firstAnswer && t('report.entry.changed')].filter(Boolean).join(', ');
