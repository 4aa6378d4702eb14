import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default React Query waits for a timer, which would cost each tap a frame.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

// Everything is local: the store says when data changes, and being offline pauses nothing.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false, structuralSharing: false },
        mutations: { networkMode: 'always' },
    },
});
