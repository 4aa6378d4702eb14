import { palettes, type Palette, type Scheme } from '@shared/config/palette';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

/** For what takes no class name: SVG, icons and navigation. */
export const usePalette = (): Palette => palettes[useScheme()];

export function Themed({ theme, children }: { theme: Scheme | 'system'; children: ReactNode }): ReactNode {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = theme === 'system' ? system : theme;
    const colors = useMemo(
        () => vars(Object.fromEntries(Object.entries(palettes[scheme]).map(([name, value]) => [`--${name}`, value]))),
        [scheme]
    );

    // The keyboard and the system's pickers follow the choice too.
    useEffect(() => {
        if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }, [theme]);
    useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);

    return (
        <SchemeContext value={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <View style={colors} className="flex-1">
                {children}
            </View>
        </SchemeContext>
    );
}
