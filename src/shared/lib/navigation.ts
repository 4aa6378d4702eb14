import { createNavigationContainerRef, useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes, TabRoutes } from '@shared/config/routes';

export interface ScreenProps<Name extends keyof StackRoutes> {
    route: RouteProp<StackRoutes, Name>;
}

/** For navigating from outside a screen, such as on a notification's tap. */
export const rootNavigation = createNavigationContainerRef<StackRoutes>();

export const useStack = (): NativeStackNavigationProp<StackRoutes> => useNavigation();

/** Shows a tab and closes whatever lies over the tabs. */
export const openTab = (tab: keyof TabRoutes): void => rootNavigation.navigate('Tabs', { screen: tab }, { pop: true });
