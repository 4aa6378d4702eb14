import { takeDoses } from '@features/log-dose/logDose';
import { i18n } from '@shared/config/i18n';
import { showToast } from '@shared/lib/feedback/toast';
import { haptics } from '@shared/lib/haptics';
import { openTab } from '@shared/lib/navigation';
import { reminders } from '@shared/lib/reminders/reminders';
import type { Answer } from '@shared/lib/reminders/types';
import { snoozeDoses } from './preferences';

/** Does what a tap on a notification asked for. Its body only opens a tab. */
export async function followAnswer({ id, kind, doseIds, action }: Answer): Promise<void> {
    openTab(kind === 'timer' ? 'Timer' : 'Meds');
    if (action === 'taken') {
        await takeDoses(doseIds);
        haptics.success();
    } else if (action === 'snooze') {
        await snoozeDoses(doseIds);
        showToast(i18n.t('reminders.snoozed'));
    }
    // Android leaves it in place after a button.
    await reminders.dismiss(id);
}
