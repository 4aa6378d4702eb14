import Feather from '@expo/vector-icons/Feather';
import type { ColorName } from '@shared/config/palette';
import type { ReactNode } from 'react';
import { usePalette } from './Themed';

export type Glyph = keyof typeof Feather.glyphMap;

const SIZES = { sm: 16, md: 20, lg: 24, xl: 32 };

interface Props {
    name: Glyph;
    size?: keyof typeof SIZES;
    color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 'md', color = 'ink' }: Props): ReactNode {
    return <Feather name={name} size={SIZES[size]} color={usePalette()[color]} aria-hidden />;
}
