import { describeRepeat } from '@entities/task/rhythm';
import type { Task } from '@entities/task/task';
import { finishTask } from '@features/finish-task/finishTask';
import { reopenTask } from '@features/tend-chore/choreActions';
import { attempt } from '@shared/lib/feedback/attempt';
import { daysBetween, type Day } from '@shared/lib/time/day';
import { Button } from '@shared/ui/Button';
import { Check } from '@shared/ui/Check';
import { Icon } from '@shared/ui/Icon';
import { Tap } from '@shared/ui/Tap';
import { Text } from '@shared/ui/Text';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function lastDone(ago: number, t: TFunction): string {
    if (ago <= 0) return t('rooms.chore.doneToday');
    return ago === 1 ? t('rooms.chore.doneYesterday') : t('rooms.chore.doneAgo', { count: ago });
}

interface Props {
    task: Task;
    day: Day;
    roomName?: string;
    onOpen: (taskId: string) => void;
}

export const ChoreRow = memo(function ChoreRow({ task, day, roomName, onOpen }: Props): ReactNode {
    const { t } = useTranslation();
    const isOpen = task.status === 'open';
    const doneToday = task.repeat !== undefined && task.lastDoneOn === day;
    const facts = [
        roomName,
        t('common.minutes', { minutes: task.minutes }),
        describeRepeat(task.repeat, t),
        task.lastDoneOn && lastDone(daysBetween(task.lastDoneOn, day), t),
    ];
    return (
        <View className="mb-2 flex-row items-center gap-1 rounded-3xl bg-card px-3">
            {isOpen && (
                <Check
                    label={t('rooms.chore.tick', { title: task.title })}
                    testID="chore-tick"
                    checked={doneToday}
                    disabled={doneToday}
                    onChange={() => attempt(() => finishTask(task.id))}
                />
            )}
            <Tap
                testID="chore-row"
                onPress={() => onOpen(task.id)}
                className="flex-1 flex-row items-center gap-2 px-1 py-3"
            >
                <View className="flex-1">
                    <Text variant="strong" tone={isOpen ? 'ink' : 'muted'}>
                        {task.title}
                    </Text>
                    <Text variant="small" tone="muted">
                        {facts.filter(Boolean).join(' · ')}
                    </Text>
                </View>
                {isOpen && <Icon name="more-horizontal" color="muted" />}
            </Tap>
            {!isOpen && (
                <Button
                    variant="outlined"
                    size="sm"
                    label={t('rooms.chore.reopen')}
                    onPress={() => attempt(() => reopenTask(task))}
                />
            )}
        </View>
    );
});
