import { useRef } from 'react';
import { attempt } from './attempt';

/** `attempt` for a button: a second tap while the first is still running does nothing. */
export function useAction<Args extends unknown[]>(
    action: (...args: Args) => unknown
): (...args: Args) => Promise<boolean> {
    const running = useRef(false);
    return async (...args) => {
        if (running.current) return false;
        running.current = true;
        const worked = await attempt(() => action(...args));
        running.current = false;
        return worked;
    };
}
