import { i18n } from '@shared/config/i18n';
import { Refusal } from './feedback/refusal';
import { characterCount, tidyLine } from './text';

export interface StepText {
    id: string;
    text: string;
}

export const MAX_STEPS = 50;
export const MAX_STEP_LENGTH = 120;

/** Steps as they are saved: tidy, with no blank ones. Refuses too many or too long, and cuts nothing. */
export function checkedSteps<T extends StepText>(typed: readonly T[]): T[] {
    const steps = typed.map(step => ({ ...step, text: tidyLine(step.text) })).filter(step => step.text);
    if (steps.length > MAX_STEPS) throw new Refusal(i18n.t('common.steps.tooMany', { limit: MAX_STEPS }));
    const long = steps.findIndex(step => characterCount(step.text) > MAX_STEP_LENGTH);
    if (long >= 0) throw new Refusal(i18n.t('common.steps.tooLong', { step: long + 1, limit: MAX_STEP_LENGTH }));
    return steps;
}
