import type { Session } from '@entities/timer/session';
import { attempt } from '@shared/lib/feedback/attempt';
import { moment } from '@shared/lib/time/clock';
import { SECOND } from '@shared/lib/time/day';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { anchorTimer } from './controls';

/** Keeps a running timer counting down when the phone's clock is set back. */
export function useClockGuard(runningSince: Session['runningSince']): void {
    useEffect(() => {
        if (runningSince === undefined) return;
        let lastSeen = runningSince;
        const look = (leaving = false): void => {
            const { now } = moment();
            const before = lastSeen;
            lastSeen = now;
            // On leaving, what has run is saved: the app may be killed before the clock changes.
            if (now < before || leaving) void attempt(() => anchorTimer(before));
        };
        look();
        const interval = setInterval(() => look(), SECOND);
        const subscription = AppState.addEventListener('change', state => look(state === 'background'));
        return () => {
            clearInterval(interval);
            subscription.remove();
        };
    }, [runningSince]);
}
