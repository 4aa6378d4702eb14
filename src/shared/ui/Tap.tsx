import { haptics } from '@shared/lib/haptics';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { classes } from './classes';

export interface TapProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
    onPress?: () => unknown;
    children?: ReactNode;
}

/** Anything that can be pressed: at least 44 points, dimmed while held, with a light haptic. */
export function Tap({ className, onPress, ...props }: TapProps): ReactNode {
    return (
        <Pressable
            role="button"
            {...props}
            className={classes('min-h-11 min-w-11 active:opacity-70', props.disabled && 'opacity-40', className)}
            onPress={() => {
                haptics.press();
                onPress?.();
            }}
        />
    );
}

const SPRING = { damping: 18, stiffness: 420, mass: 0.6 };
const styles = StyleSheet.create({ fit: { maxWidth: '100%' }, grow: { flex: 1 } });

/** A `Tap` that springs in. `grow` shares a row evenly with its neighbours. */
export function SpringTap({ grow, className, ...props }: TapProps & { grow?: boolean }): ReactNode {
    const scale = useSharedValue(1);
    const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
        <Animated.View style={[grow ? styles.grow : styles.fit, pressed]}>
            <Tap
                {...props}
                className={classes('active:opacity-90', grow && 'grow', className)}
                onPressIn={() => scale.set(withSpring(0.96, SPRING))}
                onPressOut={() => scale.set(withSpring(1, SPRING))}
            />
        </Animated.View>
    );
}
