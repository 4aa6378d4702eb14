import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createSignal, useSignal } from '../signal';
import { MINUTE, type Day } from './day';
import { refreshRegion, region } from './region';
import { todayAt, type Moment } from './zone';

/** The only place that reads the time. */
export const moment = (): Moment => ({ now: Date.now(), zone: region().zone });

const ticks = createSignal<Moment>({ now: 0, zone: 'UTC' });
const returns = createSignal(0);

/** Calls back each time the app comes to the front, after the time zone has been read again. */
export const onForeground = returns.subscribe;

/** Keeps `useMoment` current: on each minute and each foreground. Returns the way to stop. */
export function startClock(): () => void {
    let timeout: ReturnType<typeof setTimeout>;
    const tick = (): void => {
        clearTimeout(timeout);
        refreshRegion();
        ticks.set(moment());
        timeout = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    };
    tick();
    const subscription = AppState.addEventListener('change', state => {
        if (state !== 'active') return;
        tick();
        returns.set(returns.get() + 1);
    });
    return () => {
        clearTimeout(timeout);
        subscription.remove();
    };
}

/** Up to a minute old. Actions call `moment()` instead. */
export const useMoment = (): Moment => useSignal(ticks);

/** Renders again only when the derived value changes, so it has to be a primitive. */
export const useFromMoment = <T extends string | number | boolean>(derive: (at: Moment) => T): T =>
    useSyncExternalStore(ticks.subscribe, () => derive(ticks.get()));

export const useToday = (): Day => useFromMoment(todayAt);
