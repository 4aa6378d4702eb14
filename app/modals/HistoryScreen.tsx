import { medicationTable } from '@entities/medication/medication';
import { useStack, type ScreenProps } from '@shared/lib/navigation';
import { useRows } from '@shared/lib/storage/hooks';
import { Button } from '@shared/ui/Button';
import { Empty } from '@shared/ui/Empty';
import { Screen } from '@shared/ui/Screen';
import { DoseHistory } from '@widgets/dose-history/DoseHistory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const medications = useRows(medicationTable);
    return (
        <Screen title={t('history.title')} scrolls={!medications.length}>
            {medications.length ? (
                <DoseHistory key={JSON.stringify(route.params)} medications={medications} start={route.params ?? {}} />
            ) : (
                <Empty icon="calendar" title={t('history.empty')} hint={t('history.emptyHint')}>
                    <Button
                        label={t('history.addMedication')}
                        onPress={() => navigation.navigate('MedicationEditor')}
                    />
                </Empty>
            )}
        </Screen>
    );
}
