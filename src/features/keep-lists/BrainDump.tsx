import { MAX_THOUGHT_LENGTH, thoughtTable, type Thought } from '@entities/thought/thought';
import { attempt } from '@shared/lib/feedback/attempt';
import { showToast } from '@shared/lib/feedback/toast';
import { useLazyRows } from '@shared/lib/storage/hooks';
import { Button, IconButton } from '@shared/ui/Button';
import { Card } from '@shared/ui/Card';
import { Choice } from '@shared/ui/Chip';
import { Empty } from '@shared/ui/Empty';
import { List } from '@shared/ui/List';
import { Text } from '@shared/ui/Text';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickEntry, type Draft } from './QuickEntry';
import { newestFirst, putRows, removeWithUndo } from './rows';
import { thoughtToTask } from './thoughtToTask';

function ThoughtCard({ thought }: { thought: Thought }): ReactNode {
    const { t } = useTranslation();
    const { archived } = thought;
    const move = async (): Promise<void> => {
        await putRows(thoughtTable, [{ ...thought, archived: !archived }]);
        showToast(t(archived ? 'lists.thoughts.restored' : 'lists.thoughts.archived'), () =>
            putRows(thoughtTable, [thought])
        );
    };
    return (
        <Card className="mb-2 pb-2 pr-2">
            <Text className="pr-3">{thought.text}</Text>
            <View className="flex-row flex-wrap items-center justify-end">
                <Button
                    variant="quiet"
                    size="sm"
                    label={t('lists.thoughts.toTask')}
                    onPress={() => attempt(() => thoughtToTask(thought))}
                />
                <IconButton
                    variant="quiet"
                    icon={archived ? 'corner-up-left' : 'archive'}
                    label={t(archived ? 'lists.thoughts.restore' : 'lists.thoughts.putAway')}
                    onPress={() => attempt(move)}
                />
                <IconButton
                    variant="quiet"
                    icon="trash-2"
                    label={t('common.delete')}
                    onPress={() => attempt(() => removeWithUndo(thoughtTable, [thought], t('lists.removed')))}
                />
            </View>
        </Card>
    );
}

export function BrainDump({ draft }: { draft: Draft }): ReactNode {
    const { t } = useTranslation();
    const [shelf, setShelf] = useState<'inbox' | 'archive'>('inbox');
    const thoughts = useLazyRows(thoughtTable);
    const shown = useMemo(
        () => thoughts?.filter(({ archived }) => archived === (shelf === 'archive')).sort(newestFirst),
        [thoughts, shelf]
    );
    const shelves = (['inbox', 'archive'] as const).map(value => ({ value, label: t(`lists.thoughts.${value}.name`) }));
    return (
        <>
            <QuickEntry
                draft={draft}
                label={t('lists.thoughts.entry')}
                limit={MAX_THOUGHT_LENGTH}
                onAdd={async entry => {
                    await putRows(thoughtTable, [{ ...entry, archived: false }]);
                    setShelf('inbox');
                }}
            />
            <View className="px-4 pb-3">
                <Choice label={t('lists.thoughts.name')} options={shelves} value={shelf} onChange={setShelf} />
            </View>
            {shown && (
                <List
                    data={shown}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <ThoughtCard thought={item} />}
                    ListEmptyComponent={
                        <Empty
                            icon="feather"
                            title={t(`lists.thoughts.${shelf}.empty`)}
                            hint={t(`lists.thoughts.${shelf}.hint`)}
                        />
                    }
                />
            )}
        </>
    );
}
