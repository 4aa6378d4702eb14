import { roomTable } from '@entities/room/room';
import { choreDay } from '@entities/task/rhythm';
import { taskTable } from '@entities/task/task';
import { taskSearch } from '@features/tend-chore/searchTasks';
import { useRows } from '@shared/lib/storage/hooks';
import { useFromMoment } from '@shared/lib/time/clock';
import { Empty } from '@shared/ui/Empty';
import { Field } from '@shared/ui/Field';
import { List } from '@shared/ui/List';
import { Screen } from '@shared/ui/Screen';
import { ChoreRow } from '@widgets/chore-list/ChoreRow';
import { ChoreSheet } from '@widgets/chore-list/ChoreSheet';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

export function TaskSearchScreen(): ReactNode {
    const { t } = useTranslation();
    const day = useFromMoment(choreDay);
    const rooms = useRows(roomTable);
    const tasks = useRows(taskTable);
    const search = useMemo(() => taskSearch(tasks), [tasks]);
    const [query, setQuery] = useState('');
    const [openId, setOpenId] = useState<string>();
    const state = query.trim() ? 'none' : 'prompt';
    const open = (taskId: string): void => {
        Keyboard.dismiss();
        setOpenId(taskId);
    };
    return (
        <Screen title={t('rooms.search.title')} scrolls={false}>
            <Field
                autoFocus
                labelHidden
                label={t('rooms.search.label')}
                placeholder={t('rooms.search.label')}
                testID="task-search"
                returnKeyType="search"
                autoCorrect={false}
                value={query}
                onChangeText={setQuery}
                className="px-4 pb-3"
            />
            <List
                data={search(query)}
                keyExtractor={task => task.id}
                ListEmptyComponent={
                    <Empty icon="search" title={t(`rooms.search.${state}`)} hint={t(`rooms.search.${state}Hint`)} />
                }
                renderItem={({ item }) => (
                    <ChoreRow
                        task={item}
                        day={day}
                        roomName={rooms.find(room => room.id === item.roomId)?.name}
                        onOpen={open}
                    />
                )}
            />
            {openId && <ChoreSheet taskId={openId} day={day} onClose={() => setOpenId(undefined)} />}
        </Screen>
    );
}
