import { changeSettings, languageOf, settingsDocument, THEMES } from '@entities/settings/settings';
import { LANGUAGE_NAMES, LANGUAGES } from '@shared/config/i18n/languages';
import { attempt } from '@shared/lib/feedback/attempt';
import { useDocument } from '@shared/lib/storage/hooks';
import { Choice } from '@shared/ui/Chip';
import { GroupHeading } from '@shared/ui/Rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function LookPickers(): ReactNode {
    const { t } = useTranslation();
    const settings = useDocument(settingsDocument);
    return (
        <View className="gap-2">
            <GroupHeading>{t('settings.language')}</GroupHeading>
            <Choice
                label={t('settings.language')}
                options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
                value={languageOf(settings)}
                onChange={language => attempt(() => changeSettings({ language }))}
            />
            <GroupHeading className="mt-3">{t('settings.theme.label')}</GroupHeading>
            <Choice
                label={t('settings.theme.label')}
                options={THEMES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
                value={settings.theme}
                onChange={theme => attempt(() => changeSettings({ theme }))}
            />
        </View>
    );
}
