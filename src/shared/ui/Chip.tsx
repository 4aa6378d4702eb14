import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
    label: string;
    icon?: Glyph;
    /** Given, the chip is a checkbox unless `role` says otherwise. */
    selected?: boolean;
}

export function Chip({ label, icon, selected, className, ...props }: Props): ReactNode {
    return (
        <Tap
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            {...props}
            className={classes(
                'max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1',
                selected ? 'border-ink bg-ink' : 'border-line bg-page',
                className
            )}
        >
            {icon && <Icon name={icon} size="sm" color={selected ? 'page' : 'ink'} />}
            <Text variant="small" tone={selected ? 'inverse' : 'ink'} className="shrink">
                {label}
            </Text>
        </Tap>
    );
}

export function ChipRow({ className, ...props }: ViewProps): ReactNode {
    return <View {...props} className={classes('flex-row flex-wrap gap-2', className)} />;
}

export interface ChoiceProps<T> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly { value: T; label: string; testID?: string }[];
    value: T;
    onChange: (value: T) => unknown;
}

/** One of several, as chips. */
export function Choice<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
    return (
        <ChipRow role="radiogroup" aria-label={label}>
            {options.map(option => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    testID={option.testID}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ChipRow>
    );
}
