import { preferencesDocument, setFollowUp } from '@features/plan-reminders/preferences';
import { attempt } from '@shared/lib/feedback/attempt';
import { reminders } from '@shared/lib/reminders/reminders';
import { usePermission } from '@shared/lib/reminders/usePermission';
import { useDocument } from '@shared/lib/storage/hooks';
import { Row, RowGroup, SwitchRow } from '@shared/ui/Rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const LABELS = { granted: 'reminders.on', denied: 'reminders.off', unasked: 'reminders.allow' } as const;

export function ReminderSettings(): ReactNode {
    const { t } = useTranslation();
    const permission = usePermission() ?? 'unasked';
    const { followUp } = useDocument(preferencesDocument);
    return (
        <RowGroup heading={t('reminders.title')}>
            <Row
                icon={permission === 'granted' ? 'bell' : 'bell-off'}
                label={t(LABELS[permission])}
                hint={reminders.firesWhenClosed ? undefined : t('reminders.browser')}
                onPress={() => attempt(permission === 'unasked' ? reminders.requestPermission : reminders.openSettings)}
            />
            <SwitchRow
                icon="repeat"
                label={t('reminders.followUp')}
                hint={t('reminders.followUpHint')}
                value={followUp}
                onChange={value => attempt(() => setFollowUp(value))}
            />
        </RowGroup>
    );
}
