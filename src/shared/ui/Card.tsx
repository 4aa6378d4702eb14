import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { SpringTap, type TapProps } from './Tap';
import { Text } from './Text';

const SURFACE = 'rounded-3xl bg-card p-5';

export function Card({ className, ...props }: ViewProps): ReactNode {
    return <View {...props} className={classes(SURFACE, className)} />;
}

interface TileProps extends TapProps {
    /** An icon's name, or a picture of one's own. */
    icon: Glyph | Exclude<ReactNode, string>;
    title: string;
    hint?: string;
}

/** A card to press: a thin icon over a bold title and a grey line. Tiles in a row share its width. */
export function Tile({ icon, title, hint, className, children, ...props }: TileProps): ReactNode {
    return (
        <SpringTap grow {...props} className={classes(SURFACE, 'items-center gap-1 px-3', className)}>
            {typeof icon === 'string' ? <Icon name={icon as Glyph} size="xl" /> : icon}
            <Text variant="strong" className="mt-2 max-w-full text-center">
                {title}
            </Text>
            {hint ? (
                <Text variant="small" tone="muted" className="max-w-full text-center">
                    {hint}
                </Text>
            ) : null}
            {children}
        </SpringTap>
    );
}
