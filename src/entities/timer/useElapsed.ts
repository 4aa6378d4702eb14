import { moment, onForeground } from '@shared/lib/time/clock';
import { SECOND } from '@shared/lib/time/day';
import { useCallback, useSyncExternalStore } from 'react';
import { elapsedAt, type Session } from './session';

/** Milliseconds run, in whole seconds. Always read from the wall clock, so no tick that is missed matters. */
export function useElapsed(session: Session | undefined): number {
    const subscribe = useCallback(
        (notify: () => void) => {
            if (session?.runningSince === undefined) return () => undefined;
            let timeout: ReturnType<typeof setTimeout>;
            const tick = (): void => {
                clearTimeout(timeout);
                timeout = setTimeout(tick, SECOND - (elapsedAt(session, moment().now) % SECOND));
                notify();
            };
            tick();
            const stopListening = onForeground(tick);
            return () => {
                clearTimeout(timeout);
                stopListening();
            };
        },
        [session]
    );
    return useSyncExternalStore(subscribe, () =>
        session ? Math.floor(elapsedAt(session, moment().now) / SECOND) * SECOND : 0
    );
}
