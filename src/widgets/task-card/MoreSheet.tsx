import { inOrder, roomTable } from '@entities/room/room';
import { pinTask, restCard, setAsideForToday, setFilters, unpinTask } from '@features/draw-card/cardActions';
import type { Suggestion } from '@features/draw-card/cardView';
import type { Filters } from '@features/draw-card/drawState';
import { attempt } from '@shared/lib/feedback/attempt';
import { useStack } from '@shared/lib/navigation';
import { useRows } from '@shared/lib/storage/hooks';
import { Choice } from '@shared/ui/Chip';
import { GroupHeading, Row, RowGroup } from '@shared/ui/Rows';
import { Sheet } from '@shared/ui/Sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TIME_FILTERS = [5, 15];

interface Props {
    suggestion: Suggestion | undefined;
    filters: Filters;
    onClose: () => void;
}

export function MoreSheet({ suggestion, filters, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const rooms = inOrder(useRows(roomTable));
    const task = suggestion?.task;
    const isPinned = suggestion?.reason === 'pinned';
    const closeAnd = (action: () => unknown): Promise<boolean> => {
        onClose();
        return attempt(action);
    };
    return (
        <Sheet title={task?.title ?? t('card.sheet.filtersTitle')} onClose={onClose}>
            {task && (
                <RowGroup>
                    <Row
                        icon="moon"
                        label={t('card.sheet.notToday')}
                        hint={t('card.sheet.notTodayHint')}
                        end={null}
                        onPress={() => closeAnd(() => setAsideForToday(task.id))}
                    />
                    {task.repeat && suggestion.reason !== 'early' && (
                        <Row
                            icon="feather"
                            label={t('card.sheet.rest')}
                            hint={t('card.sheet.restHint')}
                            end={null}
                            onPress={() => closeAnd(() => restCard(task))}
                        />
                    )}
                    <Row
                        icon="star"
                        label={t(isPinned ? 'card.sheet.unpin' : 'card.sheet.pin')}
                        end={null}
                        onPress={() => closeAnd(() => (isPinned ? unpinTask() : pinTask(task.id)))}
                    />
                    <Row
                        icon="edit-2"
                        label={t('common.edit')}
                        testID="card-edit"
                        onPress={() => closeAnd(() => navigation.navigate('TaskEditor', { taskId: task.id }))}
                    />
                </RowGroup>
            )}
            <View className="gap-2">
                <GroupHeading>{t('card.sheet.time')}</GroupHeading>
                <Choice
                    label={t('card.sheet.time')}
                    options={[
                        ...TIME_FILTERS.map(minutes => ({ value: minutes, label: t('common.minutes', { minutes }) })),
                        { value: undefined, label: t('card.sheet.anyTime') },
                    ]}
                    value={filters.maxMinutes}
                    onChange={maxMinutes => closeAnd(() => setFilters({ maxMinutes }))}
                />
            </View>
            {rooms.length > 0 && (
                <View className="gap-2">
                    <GroupHeading>{t('card.sheet.room')}</GroupHeading>
                    <Choice
                        label={t('card.sheet.room')}
                        options={[
                            { value: undefined, label: t('card.sheet.anyRoom') },
                            ...rooms.map(room => ({ value: room.id, label: room.name })),
                        ]}
                        value={filters.roomId}
                        onChange={roomId => closeAnd(() => setFilters({ roomId }))}
                    />
                </View>
            )}
        </Sheet>
    );
}
