import { tasksByRoom } from '@entities/room/chores';
import { roomTable } from '@entities/room/room';
import { taskTable } from '@entities/task/task';
import { RoomForm } from '@features/manage-rooms/RoomForm';
import { useStack, type ScreenProps } from '@shared/lib/navigation';
import { useRows } from '@shared/lib/storage/hooks';
import { IconButton } from '@shared/ui/Button';
import { Screen } from '@shared/ui/Screen';
import { ChoreList } from '@widgets/chore-list/ChoreList';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const { roomId } = route.params;
    const rooms = useRows(roomTable);
    const allTasks = useRows(taskTable);
    const tasks = useMemo(() => tasksByRoom(allTasks, rooms).get(roomId) ?? [], [allTasks, rooms, roomId]);
    const room = rooms.find(({ id }) => id === roomId);
    const [editing, setEditing] = useState(false);
    return (
        <Screen
            title={t('rooms.roomTitle', { name: (room?.name ?? t('rooms.noRoom')).toLowerCase() })}
            scrolls={false}
            action={
                room && (
                    <IconButton
                        icon="edit-2"
                        label={t('rooms.edit')}
                        testID="room-edit"
                        onPress={() => setEditing(true)}
                    />
                )
            }
        >
            <ChoreList room={room} tasks={tasks} />
            {editing && room && (
                <RoomForm room={room} onClose={() => setEditing(false)} onDeleted={() => navigation.goBack()} />
            )}
        </Screen>
    );
}
