import { medicationTable } from '@entities/medication/medication';
import { attempt } from '@shared/lib/feedback/attempt';
import { reminders } from '@shared/lib/reminders/reminders';
import { usePermission } from '@shared/lib/reminders/usePermission';
import { useSelected } from '@shared/lib/storage/hooks';
import { Button } from '@shared/ui/Button';
import { Card } from '@shared/ui/Card';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Says when reminders won't arrive as expected, and offers the way to mend it. */
export function ReminderNotice(): ReactNode {
    const { t } = useTranslation();
    const permission = usePermission();
    const wanted = useSelected(medicationTable, rows => rows.some(({ remind, deleted }) => remind && !deleted));
    // Unasked with reminders on happens after a restored backup, or a dismissed prompt.
    const unasked = permission === 'unasked' && wanted;
    return (
        <>
            {(permission === 'denied' || unasked) && (
                <Card className="gap-3">
                    <View className="flex-row items-center gap-4">
                        <Icon name="bell-off" color="muted" />
                        <View className="flex-1">
                            <Text variant="strong">{t('reminders.off')}</Text>
                            <Text variant="small" tone="muted">
                                {t('reminders.offHint')}
                            </Text>
                        </View>
                    </View>
                    <Button
                        variant="outlined"
                        size="sm"
                        label={t(unasked ? 'reminders.allow' : 'reminders.openSettings')}
                        onPress={() => attempt(unasked ? reminders.requestPermission : reminders.openSettings)}
                    />
                </Card>
            )}
            {!reminders.firesWhenClosed && (
                <Text variant="small" tone="muted" className="px-1 text-center">
                    {t('reminders.browser')}
                </Text>
            )}
        </>
    );
}
