import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
    icon: Glyph;
    title: string;
    /** What to do next. */
    hint?: string;
    children?: ReactNode;
}

export function Empty({ icon, title, hint, children }: Props): ReactNode {
    return (
        <View className="items-center gap-2 px-4 py-8">
            <Icon name={icon} size="xl" color="muted" />
            <Text variant="heading" className="mt-2 max-w-full text-center">
                {title}
            </Text>
            {hint ? (
                <Text tone="muted" className="max-w-full text-center">
                    {hint}
                </Text>
            ) : null}
            {children ? <View className="mt-3 max-w-full gap-2">{children}</View> : null}
        </View>
    );
}
