import { Bunny } from '@entities/companion/Bunny';
import { companionDocument, levelAt } from '@entities/companion/companion';
import { useDocument } from '@shared/lib/storage/hooks';
import { Bar } from '@shared/ui/Progress';
import { Text } from '@shared/ui/Text';
import { usePalette } from '@shared/ui/Themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** The bunny at home, with a flower for each level. */
export function Meadow(): ReactNode {
    const { t } = useTranslation();
    const { xp, carrots } = useDocument(companionDocument);
    const { level, share } = levelAt(xp);
    const colors = usePalette();
    const petals = [colors.blush, colors.sun, colors.lilac];
    return (
        <View className="min-h-32 flex-row overflow-hidden rounded-3xl bg-sky px-5">
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Svg width="100%" height="100%" viewBox="0 0 360 128" preserveAspectRatio="xMaxYMax slice">
                    <Circle cx={326} cy={28} r={14} fill={colors.sun} />
                    <Path d="M130 128C190 78 290 74 360 92v36z" fill={colors.moss} />
                    <Path d="M0 106c110-12 240-4 360 6v16H0z" fill={colors.grass} />
                    {Array.from({ length: level }, (_, index) => (
                        <G
                            key={index}
                            transform={`translate(${20 + ((170 + index * 67) % 320)} ${109 + ((index * 5) % 9)})`}
                        >
                            <Path d="M0 0v10" stroke={colors.leaf} strokeWidth={1.5} strokeLinecap="round" />
                            <Circle r={4.5} fill={petals[index % petals.length]} />
                            <Circle r={1.6} fill={colors.carrot} />
                        </G>
                    ))}
                </Svg>
            </View>
            <View className="flex-1 gap-1.5 pb-8 pr-8 pt-4">
                <Text variant="heading">{t('companion.level', { level })}</Text>
                <Bar share={share} label={t('companion.growth')} fill="bg-leaf" />
                <View className="flex-row flex-wrap gap-x-3">
                    <Text variant="small" testID="companion-xp">
                        {t('companion.xp', { xp })}
                    </Text>
                    <Text variant="small" testID="companion-carrots">
                        {t('companion.carrots', { count: carrots })}
                    </Text>
                </View>
            </View>
            <View className="justify-end pb-2 pr-4">
                <Bunny size={112} />
            </View>
        </View>
    );
}
