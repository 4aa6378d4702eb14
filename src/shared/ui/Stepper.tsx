import { announce } from '@shared/lib/announce';
import { clamp } from '@shared/lib/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
    label: string;
    value: number;
    min: number;
    max: number;
    step?: number;
    format?: (value: number) => string;
    onChange: (value: number) => unknown;
    /** The buttons get `-less` and `-more` after it. */
    testID?: string;
}

export function Stepper({ label, value, min, max, step = 1, format = String, onChange, testID }: Props): ReactNode {
    const { t } = useTranslation();
    const button = (direction: 'less' | 'more'): ReactNode => {
        const next = clamp(value + (direction === 'less' ? -step : step), min, max);
        return (
            <IconButton
                variant="outlined"
                icon={direction === 'less' ? 'minus' : 'plus'}
                label={t(`common.${direction}`, { label })}
                testID={testID && `${testID}-${direction}`}
                className={next === value ? 'opacity-40' : ''}
                onPress={() => {
                    announce(format(next));
                    onChange(next);
                }}
            />
        );
    };
    return (
        <View className="flex-row items-center gap-2">
            {button('less')}
            <Text variant="strong" testID={testID} className="min-w-16 text-center">
                {format(value)}
            </Text>
            {button('more')}
        </View>
    );
}
