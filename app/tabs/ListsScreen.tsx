import { BrainDump } from '@features/keep-lists/BrainDump';
import { ShoppingList } from '@features/keep-lists/ShoppingList';
import { Trackers } from '@features/keep-lists/Trackers';
import { Screen } from '@shared/ui/Screen';
import { Segments } from '@shared/ui/Segments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LISTS = { thoughts: BrainDump, shopping: ShoppingList, trackers: Trackers };
const NAMES = Object.keys(LISTS) as (keyof typeof LISTS)[];

export function ListsScreen(): ReactNode {
    const { t } = useTranslation();
    const [open, setOpen] = useState<keyof typeof LISTS>('thoughts');
    // Kept here, so that a look at another list loses no typing.
    const drafts = { thoughts: useState(''), shopping: useState(''), trackers: useState('') };
    const Open = LISTS[open];
    const options = NAMES.map(value => ({ value, label: t(`lists.${value}.name`), testID: `lists-${value}` }));
    return (
        <Screen variant="tab" title={t('lists.title')} scrolls={false}>
            <View className="px-5 pb-4">
                <Segments label={t('common.tabs.Lists')} options={options} value={open} onChange={setOpen} />
            </View>
            <Open draft={drafts[open]} />
        </Screen>
    );
}
