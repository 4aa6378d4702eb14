import { useStack } from '@shared/lib/navigation';
import { Row, RowGroup } from '@shared/ui/Rows';
import { Screen } from '@shared/ui/Screen';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LINKS = {
    wardrobe: { icon: 'gift', route: 'Wardrobe' },
    games: { icon: 'play-circle', route: 'Games' },
    mood: { icon: 'smile', route: 'Mood' },
    month: { icon: 'calendar', route: 'MyMonth' },
    routines: { icon: 'sunrise', route: 'Routines' },
    settings: { icon: 'settings', route: 'Settings' },
} as const;

export function MeScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const link = (name: keyof typeof LINKS): ReactNode => (
        <Row
            icon={LINKS[name].icon}
            label={t(`settings.me.${name}`)}
            testID={`me-${name}`}
            onPress={() => navigation.navigate(LINKS[name].route)}
        />
    );
    return (
        <Screen variant="tab" title={t('settings.me.title')}>
            <RowGroup heading={t('settings.me.bunny')}>
                {link('wardrobe')}
                {link('games')}
            </RowGroup>
            <RowGroup heading={t('settings.me.you')}>
                {link('mood')}
                {link('month')}
                {link('routines')}
            </RowGroup>
            <RowGroup>{link('settings')}</RowGroup>
            <Text variant="small" tone="muted" className="px-4 text-center">
                {t('settings.disclaimer')}
            </Text>
        </Screen>
    );
}
