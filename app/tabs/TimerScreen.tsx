import { timerDocument } from '@entities/timer/timer';
import { RunningTimer } from '@features/run-timer/RunningTimer';
import { TimerSetup } from '@features/run-timer/TimerSetup';
import { useDocument } from '@shared/lib/storage/hooks';
import type { ReactNode } from 'react';

export function TimerScreen(): ReactNode {
    const { session, setup } = useDocument(timerDocument);
    return session ? <RunningTimer session={session} /> : <TimerSetup last={setup} />;
}
