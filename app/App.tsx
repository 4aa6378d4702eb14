import { switchLanguage } from '@shared/config/i18n';
import { queryClient } from '@shared/config/queries';
import { launches } from '@shared/lib/relaunch';
import { useSignal } from '@shared/lib/signal';
import { feedQueries } from '@shared/lib/storage/hooks';
import { startClock } from '@shared/lib/time/clock';
import { ErrorFence } from '@shared/ui/ErrorFence';
import { Themed } from '@shared/ui/Themed';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Shell } from './Shell';
import { startUp } from './startUp';

void preventAutoHideAsync();

function Launch(): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    useEffect(startClock, []);
    useEffect(feedQueries, []);
    useEffect(() => {
        startUp()
            .then(() => setOutcome({}))
            .catch(async (error: unknown) => {
                await switchLanguage('en');
                setOutcome({ error });
            })
            .finally(hide);
    }, []);
    if (outcome?.error) throw outcome.error;
    return outcome && <Shell />;
}

export function App(): ReactNode {
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <QueryClientProvider client={queryClient}>
                    <ErrorFence frame={fallback => <Themed theme="system">{fallback}</Themed>}>
                        <Launch key={useSignal(launches)} />
                    </ErrorFence>
                </QueryClientProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
