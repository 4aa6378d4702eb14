import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes } from './classes';

/** Where one is in a step-by-step flow. `current` counts from 0. */
export function Dots({ current, total }: { current: number; total: number }): ReactNode {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="img"
            aria-label={t('common.stepOf', { step: Math.min(current + 1, total), total })}
            className="flex-row flex-wrap justify-center gap-1.5"
        >
            {Array.from({ length: total }, (_, index) => (
                <View
                    key={index}
                    className={classes(
                        'h-2 w-2 rounded-full',
                        index <= current ? 'bg-ink' : 'bg-line',
                        index === current && 'w-5'
                    )}
                />
            ))}
        </View>
    );
}

/** `share` runs from 0 to 1. */
export function Bar({ share, label, fill = 'bg-ink' }: { share: number; label: string; fill?: string }): ReactNode {
    const percent = Math.round(share * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1.5 overflow-hidden rounded-full bg-line"
        >
            <View className={classes('h-full rounded-full', fill)} style={{ width: `${percent}%` }} />
        </View>
    );
}
