import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'onPress'> {
    checked: boolean;
    onChange: (checked: boolean) => unknown;
    /** What screen readers say. Children are shown beside the circle and can be pressed too. */
    label: string;
}

export function Check({ checked, onChange, label, className, children, ...props }: Props): ReactNode {
    return (
        <Tap
            role="checkbox"
            aria-checked={checked}
            aria-label={label}
            {...props}
            onPress={() => onChange(!checked)}
            className={classes('flex-row items-center gap-3', !children && 'justify-center', className)}
        >
            <View
                className={classes(
                    'h-7 w-7 items-center justify-center rounded-full border-[1.5px]',
                    checked ? 'border-ink bg-ink' : 'border-outline'
                )}
            >
                {checked && <Icon name="check" size="sm" color="page" />}
            </View>
            {children}
        </Tap>
    );
}
