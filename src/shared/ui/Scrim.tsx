import { useBackButton } from '@shared/lib/useBackButton';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

/** The shade behind a sheet or a dialog. A tap on it, or the back button, dismisses. */
export function Scrim({ onDismiss }: { onDismiss: () => void }): ReactNode {
    useBackButton(onDismiss);
    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            className="absolute bottom-0 left-0 right-0 top-0 bg-scrim"
        />
    );
}
