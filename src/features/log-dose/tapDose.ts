import { doseTitle } from '@entities/dose/describeDose';
import type { Dose } from '@entities/dose/dose';
import { isEarly } from '@entities/dose/today';
import { i18n } from '@shared/config/i18n';
import { ask } from '@shared/lib/feedback/ask';
import { showToast } from '@shared/lib/feedback/toast';
import { haptics } from '@shared/lib/haptics';
import { moment } from '@shared/lib/time/clock';
import { formatTime } from '@shared/lib/time/format';
import { answerNow, undoAnswer } from './logDose';

async function isMeantEarly(dose: Dose): Promise<boolean> {
    const answer = await ask({
        title: i18n.t('meds.early.title', { time: formatTime(dose.time) }),
        message: i18n.t('meds.early.message', { dose: doseTitle(dose) }),
        answers: [{ value: 'yes', label: i18n.t('meds.early.yes'), testID: 'dose-early-yes' }],
    });
    return answer === 'yes';
}

/** What Taken and Skip do on a screen: log, confirm, and offer Undo. */
export async function tapDose(dose: Dose, state: 'taken' | 'skipped'): Promise<void> {
    if (state === 'taken' && isEarly(dose, moment().now) && !(await isMeantEarly(dose))) return;
    if (!(await answerNow(dose.id, state))) return;
    if (state === 'taken') haptics.success();
    showToast(i18n.t(`meds.logged.${state}`, { name: dose.name }), () => undoAnswer(dose.id, { justLogged: true }));
}
