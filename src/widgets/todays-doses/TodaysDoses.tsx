import type { Dose } from '@entities/dose/dose';
import { useTodaysDoses } from '@entities/dose/useTodaysDoses';
import { DoseSheet } from '@features/log-dose/DoseSheet';
import { Empty } from '@shared/ui/Empty';
import { Problem } from '@shared/ui/Field';
import { RowGroup } from '@shared/ui/Rows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseRow } from './DoseRow';

export function TodaysDoses(): ReactNode {
    const { t } = useTranslation();
    const view = useTodaysDoses();
    const [opened, setOpened] = useState<Dose>();
    if (!view) return null;

    const { doses, extras, today, now, lastTakenText } = view;
    const groups = [
        { heading: t('common.yesterday'), rows: doses.filter(dose => dose.day < today) },
        { heading: t('common.today'), rows: doses.filter(dose => dose.day === today) },
        { heading: t('meds.extra.heading'), rows: extras },
    ].filter(group => group.rows.length);

    return (
        <>
            {view.isIncomplete && <Problem>{t('meds.incomplete')}</Problem>}
            {!groups.length && <Empty icon="sun" title={t('meds.none.title')} hint={t('meds.none.hint')} />}
            {groups.map(({ heading, rows }) => (
                <RowGroup key={heading} heading={heading}>
                    {rows.map(dose => (
                        <DoseRow
                            key={dose.id}
                            dose={dose}
                            isDue={dose.scheduledAt <= now}
                            lastTaken={lastTakenText(dose.medicationId)}
                            onOpen={() => setOpened(dose)}
                        />
                    ))}
                </RowGroup>
            ))}
            {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
        </>
    );
}
