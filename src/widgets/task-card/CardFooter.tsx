import { useStack } from '@shared/lib/navigation';
import { IconButton } from '@shared/ui/Button';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The quiet row: whatever is handed in, then add and more. */
export function CardFooter({ onMore, children }: { onMore?: () => void; children?: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    return (
        <View className="-mx-2 flex-row items-center">
            <View className="flex-1 flex-row flex-wrap items-center">{children}</View>
            <IconButton
                variant="quiet"
                icon="plus"
                label={t('card.add')}
                testID="card-add"
                onPress={() => navigation.navigate('TaskEditor')}
            />
            {onMore && (
                <IconButton
                    variant="quiet"
                    icon="more-horizontal"
                    label={t('card.more')}
                    testID="card-more"
                    onPress={onMore}
                />
            )}
        </View>
    );
}
