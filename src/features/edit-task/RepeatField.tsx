import { NAMED_INTERVALS } from '@entities/task/rhythm';
import { typedNumber } from '@shared/lib/text';
import { Choice } from '@shared/ui/Chip';
import { Field, FieldLabel, Problem } from '@shared/ui/Field';
import { RowGroup, SwitchRow } from '@shared/ui/Rows';
import { WeekdayPicker } from '@shared/ui/WeekdayPicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaskDraft } from './taskDraft';

interface Props {
    draft: TaskDraft;
    error: string | undefined;
    onChange: (change: Partial<TaskDraft>) => void;
}

export function RepeatField({ draft, error, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { repeatKind, days, weekdays } = draft;
    return (
        <View className="gap-3">
            <RowGroup>
                <SwitchRow
                    icon="repeat"
                    label={t('task.repeat.label')}
                    hint={t('task.repeat.hint')}
                    testID="task-repeat"
                    value={repeatKind !== undefined}
                    onChange={on => onChange({ repeatKind: on ? 'days' : undefined })}
                />
            </RowGroup>
            {repeatKind && (
                <Choice<TaskDraft['repeatKind']>
                    label={t('task.repeat.label')}
                    options={[
                        { value: 'days', label: t('task.repeat.byDays') },
                        { value: 'weekdays', label: t('task.repeat.byWeekdays') },
                    ]}
                    value={repeatKind}
                    onChange={kind => onChange({ repeatKind: kind })}
                />
            )}
            {repeatKind === 'days' && (
                <>
                    <Field
                        label={t('task.repeat.days')}
                        testID="task-repeat-days"
                        inputMode="numeric"
                        selectTextOnFocus
                        value={days}
                        error={error}
                        onChangeText={typed => onChange({ days: typed })}
                    />
                    <Choice<number | undefined>
                        label={t('task.repeat.byDays')}
                        options={NAMED_INTERVALS.map(named => ({
                            value: named.days,
                            label: t(`task.repeat.${named.name}`),
                        }))}
                        value={typedNumber(days)}
                        onChange={chosen => onChange({ days: String(chosen) })}
                    />
                </>
            )}
            {repeatKind === 'weekdays' && (
                <>
                    <WeekdayPicker
                        label={t('task.repeat.weekdays')}
                        value={weekdays}
                        onChange={chosen => onChange({ weekdays: chosen })}
                    />
                    {error ? <Problem>{error}</Problem> : <FieldLabel>{t('task.repeat.weekdaysHint')}</FieldLabel>}
                </>
            )}
        </View>
    );
}
