import { useDocument } from '@shared/lib/storage/hooks';
import { defineDocument } from '@shared/lib/storage/table';
import * as v from 'valibot';
import { planSchema, sessionSchema } from './session';

const timerSchema = v.object({
    session: v.optional(sessionSchema),
    /** The last choices of the manual timer. */
    setup: v.object({ ...planSchema.entries, pomodoro: v.boolean() }),
});

export type Timer = v.InferOutput<typeof timerSchema>;

export const timerDocument = defineDocument<Timer>('timer', timerSchema, {
    setup: { focusMinutes: 25, breakMinutes: 5, cycles: 4, pomodoro: false },
});

export function useTimerState(): 'idle' | 'running' | 'paused' {
    const { session } = useDocument(timerDocument);
    if (!session) return 'idle';
    return session.runningSince === undefined ? 'paused' : 'running';
}
