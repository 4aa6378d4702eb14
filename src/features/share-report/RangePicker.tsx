import { lastDays, rangeProblem, sinceReport, type Range } from '@entities/report/range';
import type { Day } from '@shared/lib/time/day';
import { Choice } from '@shared/ui/Chip';
import { FieldLabel, Problem } from '@shared/ui/Field';
import { WhenField } from '@shared/ui/WhenField';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** A number of days up to today, or since an earlier report, or two dates. */
export type RangeChoice = { kind: number } | { kind: 'since'; madeOn: Day } | { kind: 'custom'; range: Range };

export const DEFAULT_CHOICE: RangeChoice = { kind: 30 };
const DAY_COUNTS = [7, 30, 90];

export function rangeOf(choice: RangeChoice, today: Day): Range {
    if (choice.kind === 'custom') return choice.range;
    return choice.kind === 'since' ? sinceReport(choice.madeOn, today) : lastDays(choice.kind, today);
}

interface Props {
    choice: RangeChoice;
    today: Day;
    lastMadeOn: Day | undefined;
    onChange: (choice: RangeChoice) => void;
}

export function RangePicker({ choice, today, lastMadeOn, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const range = rangeOf(choice, today);
    const problem = rangeProblem(range);
    const offers: { choice: RangeChoice; label: string }[] = [
        ...DAY_COUNTS.map(count => ({ choice: { kind: count }, label: t('report.range.days', { count }) })),
        ...(lastMadeOn
            ? [{ choice: { kind: 'since' as const, madeOn: lastMadeOn }, label: t('report.range.since') }]
            : []),
        { choice: { kind: 'custom', range }, label: t('report.range.custom') },
    ];
    return (
        <View className="gap-3">
            <Choice
                label={t('report.range.label')}
                options={offers.map(({ label }, value) => ({ value, label }))}
                value={offers.findIndex(offer => offer.choice.kind === choice.kind)}
                onChange={index => onChange(offers[index]?.choice ?? choice)}
            />
            {choice.kind === 'custom' && (
                <View className="flex-row flex-wrap gap-3">
                    {(['first', 'last'] as const).map(end => (
                        <View key={end} className="items-start gap-1.5">
                            <FieldLabel>{t(`report.range.${end}`)}</FieldLabel>
                            <WhenField
                                mode="date"
                                label={t(`report.range.${end}`)}
                                testID={`report-${end}`}
                                value={range[end]}
                                onChange={day => onChange({ kind: 'custom', range: { ...range, [end]: day } })}
                            />
                        </View>
                    ))}
                </View>
            )}
            {problem && <Problem>{t(`report.range.${problem}`)}</Problem>}
        </View>
    );
}
