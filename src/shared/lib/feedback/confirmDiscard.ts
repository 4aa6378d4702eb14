import { i18n } from '@shared/config/i18n';
import { ask } from './ask';

/** Closes a dialog or an editor, asking first if that would lose something typed. */
export async function confirmDiscard(hasUnsavedTyping: boolean, close: () => void): Promise<void> {
    const answers = [
        { value: 'keep', label: i18n.t('common.unsaved.keep') },
        { value: 'discard', label: i18n.t('common.unsaved.discard') },
    ] as const;
    if (
        !hasUnsavedTyping ||
        (await ask({ title: i18n.t('common.unsaved.title'), answers, dismiss: null })) === 'discard'
    )
        close();
}
