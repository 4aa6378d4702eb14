import { MAX_REPEAT_DAYS, type Repeat } from '@entities/task/rhythm';
import { clampMinutes, MAX_MINUTES, MIN_MINUTES, titleProblem, type Task } from '@entities/task/task';
import { i18n } from '@shared/config/i18n';
import type { StepText } from '@shared/lib/steps';
import { typedNumber } from '@shared/lib/text';
import type { Weekday } from '@shared/lib/time/day';

const DEFAULT_MINUTES = 5;
const DEFAULT_REPEAT_DAYS = 7;

/** The editor's fields, as typed. */
export interface TaskDraft {
    title: string;
    minutes: string;
    roomId: string | undefined;
    steps: StepText[];
    repeatKind: Repeat['kind'] | undefined;
    days: string;
    weekdays: Weekday[];
}

export type DraftProblems = Partial<Record<'title' | 'minutes' | 'repeat', string>>;

export const draftOf = (task: Task | undefined, roomId?: string): TaskDraft => ({
    title: task?.title ?? '',
    minutes: String(task?.minutes ?? DEFAULT_MINUTES),
    roomId: task ? task.roomId : roomId,
    steps: task?.steps.map(({ id, text }) => ({ id, text })) ?? [],
    repeatKind: task?.repeat?.kind,
    days: String(task?.repeat?.kind === 'days' ? task.repeat.days : DEFAULT_REPEAT_DAYS),
    weekdays: task?.repeat?.kind === 'weekdays' ? task.repeat.weekdays : [],
});

export const minutesIn = (draft: TaskDraft): number => typedNumber(draft.minutes) ?? DEFAULT_MINUTES;

export function repeatIn({ repeatKind: kind, days, weekdays }: TaskDraft): Repeat | undefined {
    if (kind === 'days') return { kind, days: typedNumber(days) ?? 0 };
    return kind && { kind, weekdays };
}

/** Says so when the minutes will be clamped. */
export function clampNotice(draft: TaskDraft): string | undefined {
    const typed = minutesIn(draft);
    const minutes = clampMinutes(typed);
    return typed === minutes ? undefined : i18n.t(typed > minutes ? 'task.tooLong' : 'task.tooShort', { minutes });
}

function repeatProblem(repeat: Repeat | undefined): string | undefined {
    if (repeat?.kind === 'weekdays' && !repeat.weekdays.length) return i18n.t('task.repeat.weekdaysNone');
    if (repeat?.kind === 'days' && (repeat.days < 1 || repeat.days > MAX_REPEAT_DAYS))
        return i18n.t('task.repeat.daysUnclear', { max: MAX_REPEAT_DAYS });
    return undefined;
}

export function problemsIn(draft: TaskDraft): DraftProblems {
    const isUnclear = draft.minutes.trim() !== '' && typedNumber(draft.minutes) === undefined;
    return {
        title: titleProblem(draft.title),
        minutes: isUnclear ? i18n.t('task.minutesUnclear', { min: MIN_MINUTES, max: MAX_MINUTES }) : undefined,
        repeat: repeatProblem(repeatIn(draft)),
    };
}
