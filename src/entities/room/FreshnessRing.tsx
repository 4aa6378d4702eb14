import { Icon } from '@shared/ui/Icon';
import { usePalette } from '@shared/ui/Themed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G } from 'react-native-svg';
import type { Freshness } from './freshness';
import type { RoomIcon } from './room';

const SIZE = 84;
const MIDDLE = SIZE / 2;
const LEAVES = 14;

/** A wreath around the room's icon that fills with leaves. A room with chores always keeps one. */
export function FreshnessRing({ icon = 'archive', freshness }: { icon?: RoomIcon; freshness: Freshness }): ReactNode {
    const { leaf, line } = usePalette();
    const green = freshness.level === 'empty' ? 0 : 1 + Math.round(freshness.share * (LEAVES - 1));
    return (
        <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
            <View style={StyleSheet.absoluteFill}>
                <Svg width={SIZE} height={SIZE}>
                    {Array.from({ length: LEAVES }, (_, index) => (
                        <G key={index} transform={`rotate(${(index * 360) / LEAVES} ${MIDDLE} ${MIDDLE})`}>
                            <Ellipse
                                cx={MIDDLE}
                                cy={8}
                                rx={index < green ? 7 : 3}
                                ry={index < green ? 3.5 : 2}
                                fill={index < green ? leaf : line}
                                transform={`rotate(-35 ${MIDDLE} 8)`}
                            />
                        </G>
                    ))}
                </Svg>
            </View>
            <Icon name={icon} size="xl" />
        </View>
    );
}
