import { describeState, doseTitle } from '@entities/dose/describeDose';
import type { Dose } from '@entities/dose/dose';
import { tapDose } from '@features/log-dose/tapDose';
import { useAction } from '@shared/lib/feedback/useAction';
import { formatTime } from '@shared/lib/time/format';
import { Button } from '@shared/ui/Button';
import { Icon } from '@shared/ui/Icon';
import { Tap } from '@shared/ui/Tap';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MARKS = { taken: 'check-circle', skipped: 'minus-circle', missed: 'circle' } as const;

interface Props {
    dose: Dose;
    isDue: boolean;
    lastTaken?: string;
    onOpen: () => void;
}

/** Keeps its height once logged, and its answer can't be pressed, so the second half of a double tap hits nothing. */
export function DoseRow({ dose, isDue, lastTaken, onOpen }: Props): ReactNode {
    const { t } = useTranslation();
    const answer = useAction((state: 'taken' | 'skipped') => tapDose(dose, state));
    const time = formatTime(dose.time);
    const skipping = dose.state === 'pending' && {
        onLongPress: () => void answer('skipped'),
        accessibilityActions: [{ name: 'skip', label: t('common.skip') }],
        onAccessibilityAction: () => void answer('skipped'),
    };

    return (
        <View className="min-h-24 flex-row items-center gap-2 pr-4">
            <Tap {...skipping} testID="dose-row" onPress={onOpen} className="flex-1 justify-center py-3 pl-5">
                <Text variant="heading">{time}</Text>
                <Text>{doseTitle(dose)}</Text>
                {lastTaken ? (
                    <Text variant="small" tone="muted">
                        {lastTaken}
                    </Text>
                ) : null}
            </Tap>
            <View className="w-[38%] items-end">
                {dose.state === 'pending' ? (
                    <Button
                        {...skipping}
                        variant={isDue ? 'filled' : 'outlined'}
                        label={t('meds.taken')}
                        aria-label={t('meds.takenLabel', { dose: doseTitle(dose), time })}
                        testID="dose-taken"
                        onPress={() => answer('taken')}
                    />
                ) : (
                    <View className="max-w-full flex-row items-center gap-1.5">
                        <Icon name={MARKS[dose.state]} size="sm" color={dose.state === 'taken' ? 'leaf' : 'muted'} />
                        <Text variant="strong" className="shrink text-sm">
                            {describeState(dose, t)}
                        </Text>
                    </View>
                )}
            </View>
        </View>
    );
}
