import { describeState } from '@entities/dose/describeDose';
import type { Dose } from '@entities/dose/dose';
import { useMoment } from '@shared/lib/time/clock';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { wallClock } from '@shared/lib/time/zone';
import { Row, RowGroup } from '@shared/ui/Rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const formatWhen = ({ day, time }: { day: string; time: string }): string =>
    `${formatDay(day, 'weekday')}, ${formatTime(time)}`;

export function DoseFacts({ dose }: { dose: Dose }): ReactNode {
    const { t } = useTranslation();
    const here = useMoment().zone;
    const { loggedAt, changedAt, firstAnswer, reason, note, zone } = dose;
    return (
        <RowGroup>
            <Row
                label={describeState(dose, t)}
                hint={t(dose.extra ? 'meds.sheet.extra' : 'meds.sheet.scheduled', { when: formatWhen(dose) })}
            />
            {loggedAt !== undefined && (
                <Row
                    label={t(dose.addedLater ? 'meds.sheet.addedLater' : 'meds.sheet.logged')}
                    hint={formatWhen(wallClock(loggedAt, zone)) + (zone === here ? '' : ` (${zone})`)}
                />
            )}
            {firstAnswer && changedAt !== undefined && (
                <Row
                    label={t('meds.sheet.changedLater')}
                    hint={t('meds.sheet.firstAnswer', {
                        when: formatWhen(wallClock(changedAt, zone)),
                        answer: describeState(firstAnswer, t),
                    })}
                />
            )}
            {reason && <Row label={t('meds.answer.reason')} hint={t(`meds.reason.${reason}`)} />}
            {note ? <Row label={t('meds.answer.note')} hint={note} /> : null}
        </RowGroup>
    );
}
