import { useEffect, useEffectEvent } from 'react';

/** In the browser, Escape stands in for Android's back button. */
export function useBackButton(onBack: () => void): void {
    const handle = useEffectEvent(onBack);
    useEffect(() => {
        const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && handle());
        document.addEventListener('keyup', onKey);
        return () => document.removeEventListener('keyup', onKey);
    }, []);
}
