import { MAX_ITEM_LENGTH, shoppingTable, type ShoppingItem } from '@entities/shopping/shopping';
import { attempt } from '@shared/lib/feedback/attempt';
import { useLazyRows } from '@shared/lib/storage/hooks';
import { Button, IconButton } from '@shared/ui/Button';
import { Card } from '@shared/ui/Card';
import { Check } from '@shared/ui/Check';
import { Empty } from '@shared/ui/Empty';
import { List } from '@shared/ui/List';
import { Text } from '@shared/ui/Text';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickEntry, type Draft } from './QuickEntry';
import { newestFirst, putRows, removeWithUndo } from './rows';

function ItemRow({ item }: { item: ShoppingItem }): ReactNode {
    const { t } = useTranslation();
    return (
        <Card className="mb-2 flex-row items-center py-1.5 pl-4 pr-2">
            <Check
                label={item.text}
                checked={item.checked}
                className="flex-1"
                onChange={checked => attempt(() => putRows(shoppingTable, [{ ...item, checked }]))}
            >
                <Text tone={item.checked ? 'muted' : 'ink'} className={item.checked ? 'flex-1 line-through' : 'flex-1'}>
                    {item.text}
                </Text>
            </Check>
            <IconButton
                variant="quiet"
                icon="x"
                label={t('lists.remove', { name: item.text })}
                onPress={() => attempt(() => removeWithUndo(shoppingTable, [item], t('lists.removed')))}
            />
        </Card>
    );
}

export function ShoppingList({ draft }: { draft: Draft }): ReactNode {
    const { t } = useTranslation();
    const stored = useLazyRows(shoppingTable);
    const items = useMemo(() => stored && [...stored].sort(newestFirst), [stored]);
    const checked = items?.filter(item => item.checked) ?? [];
    return (
        <>
            <QuickEntry
                draft={draft}
                label={t('lists.shopping.entry')}
                limit={MAX_ITEM_LENGTH}
                onAdd={entry => putRows(shoppingTable, [{ ...entry, checked: false }])}
            />
            {items && (
                <List
                    data={items}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <ItemRow item={item} />}
                    ListEmptyComponent={
                        <Empty icon="shopping-bag" title={t('lists.shopping.empty')} hint={t('lists.shopping.hint')} />
                    }
                />
            )}
            {checked.length > 0 && (
                <View className="px-4 pb-3 pt-2">
                    <Button
                        variant="outlined"
                        label={t('lists.shopping.clear')}
                        onPress={() =>
                            attempt(() => removeWithUndo(shoppingTable, checked, t('lists.shopping.cleared')))
                        }
                    />
                </View>
            )}
        </>
    );
}
