import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

interface Props {
    /** The place in a run of cards that come in one after another. */
    order?: number;
    style?: ViewStyle;
    children: ReactNode;
}

/** Fades in from below. Reanimated skips the motion when the phone asks for less. */
export function Appear({ order = 0, style, children }: Props): ReactNode {
    const shown = useSharedValue(0);
    useEffect(() => shown.set(withDelay(Math.min(order, 6) * 50, withTiming(1, { duration: 240 }))), [order, shown]);
    const motion = useAnimatedStyle(() => ({
        opacity: shown.get(),
        transform: [{ translateY: (1 - shown.get()) * 12 }],
    }));
    return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
