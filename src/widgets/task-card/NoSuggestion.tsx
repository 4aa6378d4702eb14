import { drawOneAnyway, NO_FILTERS, setFilters } from '@features/draw-card/cardActions';
import type { CardView, Suggestion } from '@features/draw-card/cardView';
import { attempt } from '@shared/lib/feedback/attempt';
import { useStack } from '@shared/lib/navigation';
import { Button } from '@shared/ui/Button';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardFooter } from './CardFooter';

interface Props {
    view: Exclude<CardView, Suggestion>;
    onMore: () => void;
}

export function NoSuggestion({ view, onMore }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    return (
        <View className="gap-2">
            <View className="gap-1 py-3">
                <Text variant="heading" className="text-center">
                    {t(`card.${view.kind}.title`)}
                </Text>
                <Text tone="muted" className="text-center">
                    {t(`card.${view.kind}.hint`)}
                </Text>
            </View>
            {view.kind === 'empty' && (
                <View className="gap-2 pb-3">
                    <Button
                        icon="plus"
                        label={t('card.empty.add')}
                        testID="card-add"
                        onPress={() => navigation.navigate('TaskEditor')}
                    />
                    <Button
                        variant="outlined"
                        label={t('card.empty.pickRooms')}
                        testID="card-pick-rooms"
                        onPress={() => navigation.navigate('PickRooms')}
                    />
                </View>
            )}
            {view.kind === 'noFit' && (
                <Button label={t('card.noFit.clear')} onPress={() => attempt(() => setFilters(NO_FILTERS))} />
            )}
            {view.kind === 'resting' && view.offersAnyway && (
                <Button variant="outlined" label={t('card.resting.anyway')} onPress={() => attempt(drawOneAnyway)} />
            )}
            {view.kind !== 'empty' && <CardFooter onMore={view.kind === 'noFit' ? onMore : undefined} />}
        </View>
    );
}
