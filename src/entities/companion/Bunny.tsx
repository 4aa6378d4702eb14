import { useDocument } from '@shared/lib/storage/hooks';
import { usePalette } from '@shared/ui/Themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { companionDocument, levelAt } from './companion';

/** It grows over the first levels. */
export function Bunny({ size }: { size: number }): ReactNode {
    const { fur, drawn, blush } = usePalette();
    const { level } = levelAt(useDocument(companionDocument).xp);
    const scale = Math.min(1, 0.76 + level * 0.04);
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <G
                    transform={`translate(${50 - 50 * scale} ${98 - 98 * scale}) scale(${scale})`}
                    fill={fur}
                    stroke={drawn}
                    strokeWidth={1.8}
                    strokeLinecap="round"
                >
                    <Circle cx={73} cy={85} r={7} />
                    <Path d="M29 90c-3-16 6-28 21-28s24 12 21 28c-2 8-40 8-42 0z" />
                    <Path d="M36 40C26 24 28 4 37 4s12 20 10 34zM54 38C53 22 60 3 68 6s5 22-4 35z" />
                    <Path
                        d="M39 31c-4-8-4-18-2-19s5 9 4 19zM59 31c0-8 4-18 7-17s0 11-5 18z"
                        fill={blush}
                        stroke="none"
                    />
                    <Path d="M25 56c0-14 11-22 25-22s25 8 25 22c0 11-11 16-25 16s-25-5-25-16z" />
                    <Ellipse cx={38} cy={94} rx={8} ry={4} />
                    <Ellipse cx={62} cy={94} rx={8} ry={4} />
                    <Path d="M42 78q1 6 5 4M58 78q-1 6-5 4M45 60q2.5 4 5 0q2.5 4 5 0" fill="none" />
                    <G stroke="none">
                        <Circle cx={39} cy={54} r={2.8} fill={drawn} />
                        <Circle cx={61} cy={54} r={2.8} fill={drawn} />
                        <Ellipse cx={50} cy={57.5} rx={2.4} ry={1.7} fill={drawn} />
                        <Ellipse cx={33} cy={61} rx={4} ry={2.6} fill={blush} />
                        <Ellipse cx={67} cy={61} rx={4} ry={2.6} fill={blush} />
                    </G>
                </G>
            </Svg>
        </View>
    );
}
