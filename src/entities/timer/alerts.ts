import { i18n } from '@shared/config/i18n';
import type { Alert } from '@shared/lib/reminders/types';
import type { Moment } from '@shared/lib/time/zone';
import { elapsedAt, lengthOf, phaseAt, type Phase, type Session } from './session';
import type { Timer } from './timer';

function wordsAfter(phase: Phase, { plan, task }: Session): Pick<Alert, 'title' | 'body'> {
    const { t } = i18n;
    if (phase.kind === 'break')
        return { title: t('timer.alert.focus'), body: t('timer.focusOf', { cycle: phase.cycle + 1, of: plan.cycles }) };
    if (phase.cycle < plan.cycles)
        return { title: t('timer.alert.break'), body: t('common.minutes', { minutes: plan.breakMinutes }) };
    return {
        title: t('timer.alert.over'),
        body: task ? t('timer.alert.task', { title: task.title }) : t('timer.alert.plain'),
    };
}

/** One alert for each boundary that is still ahead. */
export function timerAlerts({ session }: Timer, { now }: Moment): Alert[] {
    if (session?.runningSince === undefined) return [];
    const elapsed = elapsedAt(session, now);
    const alerts: Alert[] = [];
    for (let from = elapsed; from < lengthOf(session.plan);) {
        const phase = phaseAt(session.plan, from);
        const id = `timer/${phase.kind}-${phase.cycle}`;
        alerts.push({ id, fireAt: now + phase.end - elapsed, ...wordsAfter(phase, session) });
        from = phase.end;
    }
    return alerts;
}
