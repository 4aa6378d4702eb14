import { languageOf, settingsDocument } from '@entities/settings/settings';
import { Manrope_300Light } from '@expo-google-fonts/manrope/300Light';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { switchLanguage } from '@shared/config/i18n';
import { queryClient } from '@shared/config/queries';
import { store } from '@shared/lib/storage/instance';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { areas } from './areas';

/** Everything that has to be there before the first screen. */
export async function startUp(): Promise<void> {
    // Without its fonts the app still works, in the system's.
    const fonts = loadAsync({ Manrope_300Light, Manrope_500Medium, Manrope_700Bold, ...Feather.font }).catch(
        () => undefined
    );
    queryClient.clear();
    await store.open();
    await Promise.all(areas.flatMap(area => area.startupTables ?? []).map(table => store.rows(table)));
    await switchLanguage(languageOf(await store.value(settingsDocument)));
    // A browser swaps a font in when it arrives; a phone doesn't.
    if (Platform.OS !== 'web') await fonts;
}
