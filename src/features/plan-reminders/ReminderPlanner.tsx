import { attempt } from '@shared/lib/feedback/attempt';
import { reminders } from '@shared/lib/reminders/reminders';
import { useFromMoment } from '@shared/lib/time/clock';
import { todayAt } from '@shared/lib/time/zone';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { followAnswer } from './followAnswer';
import { startPlanner } from './planner';

/** Keeps the device's notifications in step with what is stored, and answers taps on them. */
export function ReminderPlanner(): null {
    const { language } = useTranslation().i18n;
    // A trigger is a fixed instant with fixed words, and an app left open must not run out of them.
    const dayAndZone = useFromMoment(at => `${todayAt(at)} ${at.zone}`);
    useEffect(() => reminders.onAnswer(answer => void attempt(() => followAnswer(answer))), []);
    useEffect(() => startPlanner(), [language, dayAndZone]);
    return null;
}
