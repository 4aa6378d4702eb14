import { i18n } from '@shared/config/i18n';
import { WriteFailure } from '../storage/errors';
import { Refusal } from './refusal';
import { showToast } from './toast';

export function explain(error: unknown): string {
    if (error instanceof Refusal) return error.message;
    if (error instanceof WriteFailure) return i18n.t('common.notSaved');
    return i18n.t('common.wentWrong', { cause: error instanceof Error ? error.message : String(error) });
}

/** Runs what a tap asked for. A failure is shown and gives false, so that a form can stay open. */
export async function attempt(action: () => unknown): Promise<boolean> {
    try {
        await action();
        return true;
    } catch (error) {
        showToast(explain(error));
        return false;
    }
}
