import { haptics } from '@shared/lib/haptics';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SPRING = { damping: 20, stiffness: 260, mass: 0.7 };
const SWIPE_DISTANCE = 72;
const FLICK_SPEED = 700;
const DEALT_FROM = 56;

interface Props {
    /** When this changes, the new face springs in. */
    faceId: string;
    onSwipe: () => unknown;
    children: ReactNode;
}

/** Follows the finger sideways, and leaves up and down to the page. */
export function Swipeable({ faceId, onSwipe, children }: Props): ReactNode {
    const offset = useSharedValue(0);
    const shownId = useRef(faceId);

    useLayoutEffect(() => {
        if (shownId.current === faceId) return;
        shownId.current = faceId;
        offset.set(withSequence(withTiming(DEALT_FROM, { duration: 0 }), withSpring(0, SPRING)));
    }, [faceId, offset]);

    const swiped = (): void => {
        haptics.press();
        onSwipe();
    };
    const pan = Gesture.Pan()
        .withTestId('card-swipe')
        .activeOffsetX([-16, 16])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, completed) => {
            const isSwipe = Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > FLICK_SPEED;
            if (completed && isSwipe) scheduleOnRN(swiped);
            offset.set(withSpring(0, SPRING));
        });
    const motion = useAnimatedStyle(() => ({
        opacity: Math.max(0.2, 1 - Math.abs(offset.get()) / 240),
        transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 40}deg` }],
    }));

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <Animated.View style={motion}>{children}</Animated.View>
        </GestureDetector>
    );
}
