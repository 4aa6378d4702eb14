import type { Config } from 'tailwindcss';
import { palettes } from './src/shared/config/palette';

const systemFonts = ['system-ui', 'sans-serif'];

export default {
    content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no types
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        colors: {
            transparent: 'transparent',
            scrim: '#00000099',
            ...Object.fromEntries(Object.keys(palettes.light).map(name => [name, `var(--${name})`])),
        },
        fontFamily: {
            title: ['Manrope_300Light', ...systemFonts],
            body: ['Manrope_500Medium', ...systemFonts],
            strong: ['Manrope_700Bold', ...systemFonts],
        },
    },
} satisfies Config;
