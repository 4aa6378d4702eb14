import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './feedback/confirmDiscard';
import { useStack } from './navigation';

/** Asks before an editor with unsaved typing closes. Returns the way to leave unasked, for after a save. */
export function useLeaveGuard(hasUnsavedTyping: boolean): () => void {
    const navigation = useStack();
    const saved = useRef(false);

    usePreventRemove(hasUnsavedTyping, ({ data }) =>
        confirmDiscard(!saved.current, () => navigation.dispatch(data.action))
    );

    return () => {
        if (saved.current) return;
        saved.current = true;
        navigation.goBack();
    };
}
