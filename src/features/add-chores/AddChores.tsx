import type { Room } from '@entities/room/room';
import { describeRepeat } from '@entities/task/rhythm';
import type { Task } from '@entities/task/task';
import { showToast } from '@shared/lib/feedback/toast';
import { useAction } from '@shared/lib/feedback/useAction';
import { useStack } from '@shared/lib/navigation';
import { Icon } from '@shared/ui/Icon';
import { Row, RowGroup } from '@shared/ui/Rows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addIdea, ideasFor } from './newChores';
import { PasteForm } from './PasteForm';

export function AddChores({ room, tasks }: { room?: Room; tasks: readonly Task[] }): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const [pasting, setPasting] = useState(false);
    const [showsIdeas, setShowsIdeas] = useState(tasks.length === 0);
    const ideas = room && showsIdeas ? ideasFor(room, tasks) : [];
    const add = useAction(async (...args: Parameters<typeof addIdea>) => {
        await addIdea(...args);
        showToast(t('rooms.adding.added', { count: 1 }));
    });
    return (
        <View className="gap-4 pt-4">
            <RowGroup>
                <Row
                    icon="plus"
                    label={t('rooms.adding.chore')}
                    testID="room-add-chore"
                    onPress={() => navigation.navigate('TaskEditor', { roomId: room?.id })}
                />
                <Row icon="clipboard" label={t('rooms.adding.paste')} onPress={() => setPasting(true)} />
                {room && !showsIdeas && ideasFor(room, []).length > 0 && (
                    <Row icon="star" label={t('rooms.adding.ideas')} onPress={() => setShowsIdeas(true)} />
                )}
            </RowGroup>
            {room && ideas.length > 0 && (
                <RowGroup heading={t('rooms.adding.ideas')}>
                    {ideas.map(idea => {
                        const title = t(`starter.chores.${idea.key}`);
                        const hint = `${t('common.minutes', { minutes: idea.minutes })} · ${describeRepeat({ kind: 'days', days: idea.days }, t)}`;
                        return (
                            <Row
                                key={idea.key}
                                label={title}
                                hint={hint}
                                aria-label={t('rooms.adding.idea', { title })}
                                end={<Icon name="plus" />}
                                onPress={() => add(idea, room.id)}
                            />
                        );
                    })}
                </RowGroup>
            )}
            {pasting && <PasteForm roomId={room?.id} onClose={() => setPasting(false)} />}
        </View>
    );
}
