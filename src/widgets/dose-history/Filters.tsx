import type { Medication } from '@entities/medication/medication';
import { Choice } from '@shared/ui/Chip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { STATE_FILTERS, type StateFilter } from './timeline';

export interface Filter {
    medicationId?: string;
    state: StateFilter;
}

interface Props {
    medications: readonly Medication[];
    filter: Filter;
    onChange: (filter: Filter) => void;
}

const currentFirst = (a: Medication, b: Medication): number =>
    Number(!!a.deleted) - Number(!!b.deleted) || a.name.localeCompare(b.name);

export function Filters({ medications, filter, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const named = [...medications]
        .sort(currentFirst)
        .map(({ id, name, deleted }) => ({ value: id, label: deleted ? t('history.deleted', { name }) : name }));
    return (
        <View className="gap-2 pt-3">
            {medications.length > 1 && (
                <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                    <Choice<string | undefined>
                        label={t('history.medication')}
                        options={[{ value: undefined, label: t('history.allMedications') }, ...named]}
                        value={filter.medicationId}
                        onChange={medicationId => onChange({ ...filter, medicationId })}
                    />
                </ScrollView>
            )}
            <Choice
                label={t('history.state')}
                options={STATE_FILTERS.map(value => ({
                    value,
                    label: t(`history.states.${value}`),
                    testID: `history-${value}`,
                }))}
                value={filter.state}
                onChange={state => onChange({ ...filter, state })}
            />
        </View>
    );
}
