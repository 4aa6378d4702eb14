import { tasksByRoom } from '@entities/room/chores';
import { freshnessOf } from '@entities/room/freshness';
import { FreshnessRing } from '@entities/room/FreshnessRing';
import { inOrder, roomTable } from '@entities/room/room';
import { choreDay } from '@entities/task/rhythm';
import { taskTable } from '@entities/task/task';
import { useStack } from '@shared/lib/navigation';
import { useRows } from '@shared/lib/storage/hooks';
import { useFromMoment } from '@shared/lib/time/clock';
import { Tile } from '@shared/ui/Card';
import { Empty } from '@shared/ui/Empty';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function RoomGrid(): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const day = useFromMoment(choreDay);
    const rooms = inOrder(useRows(roomTable));
    const tasks = tasksByRoom(useRows(taskTable), rooms);
    const cards = tasks.get(undefined)?.some(task => task.status === 'open') ? [...rooms, undefined] : rooms;
    if (!cards.length) return <Empty icon="home" title={t('rooms.emptyTitle')} hint={t('rooms.emptyHint')} />;
    return (
        <View className="-m-1.5 flex-row flex-wrap">
            {cards.map(room => {
                const freshness = freshnessOf(tasks.get(room?.id) ?? [], day);
                return (
                    <View key={room?.id ?? ''} className="w-1/2 flex-row p-1.5">
                        <Tile
                            testID="room-card"
                            icon={<FreshnessRing icon={room?.icon} freshness={freshness} />}
                            title={room?.name ?? t('rooms.noRoom')}
                            hint={t(`rooms.freshness.${freshness.level}`)}
                            onPress={() => navigation.navigate('Room', { roomId: room?.id })}
                        />
                    </View>
                );
            })}
        </View>
    );
}
