import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Platform } from 'react-native';

const PAGE_MARGINS = { paddingHorizontal: 16, paddingBottom: 24 };
const SCROLL_FREELY = { disabled: true };

/** A long list, for a `Screen` with `scrolls={false}`. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactNode {
    // A hidden browser screen has no height, and FlashList would mount hundreds of rows to fill it.
    const hidden = !useIsFocused() && Platform.OS === 'web';
    return hidden ? null : (
        <FlashList
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={PAGE_MARGINS}
            maintainVisibleContentPosition={SCROLL_FREELY}
            {...props}
        />
    );
}
