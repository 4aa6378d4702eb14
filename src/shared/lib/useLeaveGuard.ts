import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from './feedback/ask';
import { useStack } from './navigation';

/** Asks before an editor with unsaved typing closes. Returns the way to leave unasked, for after a save. */
export function useLeaveGuard(hasUnsavedTyping: boolean): () => void {
    const { t } = useTranslation();
    const navigation = useStack();
    const saved = useRef(false);

    usePreventRemove(hasUnsavedTyping, async ({ data }) => {
        const answers = [
            { value: 'keep', label: t('common.unsaved.keep') },
            { value: 'discard', label: t('common.unsaved.discard') },
        ] as const;
        if (saved.current || (await ask({ title: t('common.unsaved.title'), answers, dismiss: null })) === 'discard')
            navigation.dispatch(data.action);
    });

    return () => {
        if (saved.current) return;
        saved.current = true;
        navigation.goBack();
    };
}
