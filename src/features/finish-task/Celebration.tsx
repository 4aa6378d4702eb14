import { Bunny } from '@entities/companion/Bunny';
import type { Reward } from '@entities/companion/companion';
import { haptics } from '@shared/lib/haptics';
import { useSignal } from '@shared/lib/signal';
import { Text } from '@shared/ui/Text';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { latestFinish } from './finishTask';

const SHOWN_MS = 2400;
const BOUNCE = { damping: 11, stiffness: 220, mass: 0.8 };

const styles = StyleSheet.create({
    stage: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

function Cheer({ reward }: { reward: Reward | undefined }): ReactNode {
    const { t } = useTranslation();
    const shown = useSharedValue(0);
    useEffect(() => shown.set(withSpring(1, BOUNCE)), [shown]);
    const pop = useAnimatedStyle(() => ({
        opacity: Math.min(1, shown.get()),
        transform: [{ scale: 0.7 + 0.3 * shown.get() }],
    }));
    const hop = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * 48 }] }));
    return (
        <Animated.View style={pop}>
            <View
                testID="celebration"
                className="mx-4 min-h-[136px] flex-row items-center justify-center gap-3 rounded-3xl bg-grass py-4 pl-4 pr-7"
            >
                <Animated.View style={hop}>
                    <Bunny size={84} />
                </Animated.View>
                <View className="shrink gap-1">
                    <Text variant="heading">{t('task.cheer')}</Text>
                    {reward && <Text>{t('task.earned', { xp: reward.xp, count: reward.carrots })}</Text>}
                </View>
            </View>
        </Animated.View>
    );
}

/** Pops up over any screen for a moment. Taps pass through it. */
export function Celebration(): ReactNode {
    const finish = useSignal(latestFinish);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!finish) return;
        haptics.success();
        const timeout = setTimeout(() => latestFinish.set(undefined), SHOWN_MS);
        return () => clearTimeout(timeout);
    }, [finish]);
    useEffect(() => () => latestFinish.set(undefined), []);

    if (!finish) return null;
    return (
        <View style={[styles.stage, { paddingTop: insets.top + 60 }]}>
            <Cheer key={finish.before.id} reward={finish.reward} />
        </View>
    );
}
