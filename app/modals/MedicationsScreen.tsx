import { describeSchedule } from '@entities/medication/describeSchedule';
import { currentMedications, medicationTable } from '@entities/medication/medication';
import { isOnBreak, nearestVersion } from '@entities/medication/schedule';
import { askToErase } from '@features/edit-medication/askToDelete';
import { useAction } from '@shared/lib/feedback/useAction';
import { useStack } from '@shared/lib/navigation';
import { useRows } from '@shared/lib/storage/hooks';
import { useToday } from '@shared/lib/time/clock';
import { formatDay } from '@shared/lib/time/format';
import { Button, IconButton } from '@shared/ui/Button';
import { Empty } from '@shared/ui/Empty';
import { Row, RowGroup } from '@shared/ui/Rows';
import { Screen } from '@shared/ui/Screen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MedicationsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const today = useToday();
    const medications = useRows(medicationTable);
    const current = currentMedications(medications);
    const past = medications.filter(medication => medication.deleted);
    const erase = useAction(askToErase);

    return (
        <Screen
            title={t('meds.list.title')}
            footer={
                <Button icon="plus" label={t('meds.add')} onPress={() => navigation.navigate('MedicationEditor')} />
            }
        >
            {current.length ? (
                <RowGroup>
                    {current.map(medication => {
                        const version = nearestVersion(medication, today);
                        const starts =
                            version.from > today && t('meds.plans.change', { day: formatDay(version.from, 'short') });
                        return (
                            <Row
                                key={medication.id}
                                label={medication.name}
                                hint={describeSchedule(version)}
                                value={isOnBreak(medication, today) ? t('meds.list.onBreak') : starts || undefined}
                                testID="med-row"
                                onPress={() => navigation.navigate('MedicationEditor', { medicationId: medication.id })}
                            />
                        );
                    })}
                </RowGroup>
            ) : (
                <Empty icon="plus-circle" title={t('meds.empty.title')} hint={t('meds.empty.hint')} />
            )}
            {past.length > 0 && (
                <RowGroup heading={t('meds.list.past')}>
                    {past.map(medication => (
                        <Row
                            key={medication.id}
                            label={medication.name}
                            hint={t('meds.list.kept')}
                            end={
                                <IconButton
                                    icon="trash-2"
                                    label={t('meds.list.erase', { name: medication.name })}
                                    onPress={() => erase(medication)}
                                />
                            }
                        />
                    ))}
                </RowGroup>
            )}
        </Screen>
    );
}
