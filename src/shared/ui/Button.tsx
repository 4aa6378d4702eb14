import type { ReactNode } from 'react';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { SpringTap, Tap, type TapProps } from './Tap';
import { Text } from './Text';

const VARIANTS = {
    /** The one main action. */
    filled: { box: 'bg-ink', tone: 'inverse', icon: 'page' },
    outlined: { box: 'border border-outline', tone: 'ink', icon: 'ink' },
    quiet: { box: 'px-3', tone: 'muted', icon: 'muted' },
} as const;

const SIZES = { sm: 'px-4 py-1', md: 'min-h-12 px-5 py-2', lg: 'min-h-14 px-5 py-2' };

interface Props extends TapProps {
    label: string;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: Glyph;
    grow?: boolean;
}

export function Button({ label, variant = 'filled', size = 'md', icon, className, ...props }: Props): ReactNode {
    const look = VARIANTS[variant];
    return (
        <SpringTap
            {...props}
            className={classes(
                'flex-row items-center justify-center gap-2 rounded-full',
                SIZES[size],
                look.box,
                className
            )}
        >
            {icon && <Icon name={icon} size={size === 'sm' ? 'sm' : 'md'} color={look.icon} />}
            <Text
                variant="strong"
                tone={look.tone}
                className={classes('shrink text-center', size === 'sm' && 'text-sm')}
            >
                {label}
            </Text>
        </SpringTap>
    );
}

interface IconButtonProps extends TapProps {
    icon: Glyph;
    /** What screen readers say. */
    label: string;
    variant?: keyof typeof VARIANTS | 'bare';
}

export function IconButton({ icon, label, variant = 'bare', className, ...props }: IconButtonProps): ReactNode {
    const look = variant === 'bare' ? undefined : VARIANTS[variant];
    return (
        <Tap
            aria-label={label}
            {...props}
            className={classes(look?.box, 'h-11 w-11 items-center justify-center rounded-full px-0', className)}
        >
            <Icon name={icon} size={look ? 'md' : 'lg'} color={look?.icon} />
        </Tap>
    );
}
