import { useSyncExternalStore } from 'react';

/** A value that lives in memory only and that components can follow. */
export interface Signal<T> {
    get(): T;
    set(value: T): void;
    subscribe(listener: () => void): () => void;
}

export function createSignal<T>(initial: T): Signal<T> {
    let current = initial;
    const listeners = new Set<() => void>();
    return {
        get: () => current,
        set(value) {
            if (Object.is(value, current)) return;
            current = value;
            listeners.forEach(listener => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

export const useSignal = <T>(signal: Signal<T>): T => useSyncExternalStore(signal.subscribe, signal.get);
