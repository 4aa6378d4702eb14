import { roomTable } from '@entities/room/room';
import type { Suggestion } from '@features/draw-card/cardView';
import { useRow } from '@shared/lib/storage/hooks';
import { classes } from '@shared/ui/classes';
import { Icon } from '@shared/ui/Icon';
import { Bar } from '@shared/ui/Progress';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LONG_TITLE = 36;

/** Its least height holds a usual task, so Another stays under the thumb from card to card. */
export function TaskFace({ task, reason }: Pick<Suggestion, 'task' | 'reason'>): ReactNode {
    const { t } = useTranslation();
    const room = useRow(roomTable, task.roomId);
    const nextStep = task.steps.find(step => !step.done);
    const done = task.steps.filter(step => step.done).length;
    const progress = t('card.progress', { done, total: task.steps.length });
    return (
        <View className="min-h-[148px] items-center justify-center gap-1.5 pb-2">
            <Text variant="overline" tone="muted" className="text-center">
                {t(`card.why.${reason}`)}
            </Text>
            <Text
                testID="card-title"
                variant="display"
                className={classes('max-w-full text-center', task.title.length > LONG_TITLE && 'text-xl leading-6')}
            >
                {task.title}
            </Text>
            <View className="max-w-full flex-row items-center gap-1.5">
                <Icon name="clock" size="sm" color="muted" />
                <Text variant="small" tone="muted" numberOfLines={1} className="shrink">
                    {[t('common.minutes', { minutes: task.minutes }), room?.name].filter(Boolean).join(' · ')}
                </Text>
            </View>
            {task.steps.length > 0 && (
                <View className="mt-1 gap-1.5 self-stretch">
                    <View className="flex-row gap-3">
                        <Text variant="small" numberOfLines={2} className="flex-1">
                            {nextStep && t('card.nextStep', { step: nextStep.text })}
                        </Text>
                        <Text variant="small" tone="muted">
                            {progress}
                        </Text>
                    </View>
                    <Bar share={done / task.steps.length} label={progress} fill="bg-leaf" />
                </View>
            )}
        </View>
    );
}
