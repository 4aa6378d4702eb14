import { areas } from '@app/areas';
import { WelcomeScreen } from '@app/modals/WelcomeScreen';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes, TabRoutes } from '@shared/config/routes';
import { ErrorFence } from '@shared/ui/ErrorFence';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TAB_ICONS, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

interface LayoutProps {
    children: ReactNode;
    navigation: { canGoBack(): boolean; goBack(): void };
}

const fenced = ({ children, navigation }: LayoutProps): ReactElement => (
    <ErrorFence onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorFence>
);

const screensOf = <Name extends string>(kind: 'tabs' | 'pages' | 'modals'): Map<Name, () => ComponentType> =>
    new Map(areas.flatMap(area => Object.entries(area[kind] ?? {}) as [Name, () => ComponentType][]));

function Tabs(): ReactNode {
    const tabs = screensOf<keyof TabRoutes>('tabs');
    return (
        <Tab.Navigator
            tabBar={props => <TabBar {...props} />}
            screenLayout={fenced}
            screenOptions={{ headerShown: false }}
        >
            {(Object.keys(TAB_ICONS) as (keyof TabRoutes)[]).map(name => {
                const screen = tabs.get(name);
                return screen && <Tab.Screen key={name} name={name} getComponent={screen} />;
            })}
        </Tab.Navigator>
    );
}

const stackScreens = (kind: 'pages' | 'modals'): ReactNode =>
    [...screensOf<keyof StackRoutes>(kind)].map(([name, screen]) => (
        <Stack.Screen key={name} name={name} getComponent={screen} />
    ));

export function Navigator({ welcomed }: { welcomed: boolean }): ReactNode {
    const still = useReducedMotion();
    return (
        <Stack.Navigator
            screenLayout={fenced}
            screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
        >
            {welcomed ? (
                <>
                    <Stack.Screen name="Tabs" component={Tabs} />
                    {stackScreens('pages')}
                    {/* Not native modals, which on iOS would cover the app's own dialogs and toasts. */}
                    <Stack.Group
                        screenOptions={{ animation: still ? 'none' : 'slide_from_bottom', animationDuration: 280 }}
                    >
                        {stackScreens('modals')}
                    </Stack.Group>
                </>
            ) : (
                <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            )}
        </Stack.Navigator>
    );
}
