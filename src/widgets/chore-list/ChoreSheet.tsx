import { inOrder, roomTable } from '@entities/room/room';
import { isReady } from '@entities/task/rhythm';
import { taskTable } from '@entities/task/task';
import { startTask } from '@features/run-timer/startTask';
import { moveChore, restChore } from '@features/tend-chore/choreActions';
import { attempt } from '@shared/lib/feedback/attempt';
import { useStack } from '@shared/lib/navigation';
import { useRow, useRows } from '@shared/lib/storage/hooks';
import type { Day } from '@shared/lib/time/day';
import { Row, RowGroup } from '@shared/ui/Rows';
import { Sheet } from '@shared/ui/Sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ChoreSheet({ taskId, day, onClose }: { taskId: string; day: Day; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const task = useRow(taskTable, taskId);
    const rooms = useRows(roomTable);
    const [moving, setMoving] = useState(false);
    if (!task) return null;
    const closing = (action: () => unknown) => (): void => {
        onClose();
        void attempt(action);
    };
    return (
        <Sheet title={task.title} onClose={onClose}>
            {moving ? (
                <RowGroup heading={t('rooms.chore.move')}>
                    {[...inOrder(rooms), undefined]
                        .filter(room => room?.id !== task.roomId)
                        .map(room => (
                            <Row
                                key={room?.id ?? ''}
                                icon={room?.icon ?? 'archive'}
                                label={room?.name ?? t('rooms.noRoom')}
                                end={null}
                                onPress={closing(() => moveChore(task, room))}
                            />
                        ))}
                </RowGroup>
            ) : (
                <RowGroup>
                    {task.status === 'open' && (
                        <Row
                            icon="play"
                            label={t('rooms.chore.time')}
                            end={null}
                            onPress={closing(() => startTask(task))}
                        />
                    )}
                    {task.repeat && isReady(task, day) && (
                        <Row
                            icon="moon"
                            label={t('rooms.chore.rest')}
                            end={null}
                            onPress={closing(() => restChore(task))}
                        />
                    )}
                    <Row
                        icon="edit-2"
                        label={t('common.edit')}
                        onPress={closing(() => navigation.navigate('TaskEditor', { taskId }))}
                    />
                    {rooms.length > 0 && (
                        <Row icon="corner-up-right" label={t('rooms.chore.move')} onPress={() => setMoving(true)} />
                    )}
                    <Row
                        icon="calendar"
                        label={t('rooms.chore.history')}
                        onPress={closing(() => navigation.navigate('ChoreHistory', { taskId }))}
                    />
                </RowGroup>
            )}
        </Sheet>
    );
}
