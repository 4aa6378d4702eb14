import { TimerScreen } from '@app/tabs/TimerScreen';
import { timerDocument } from '@entities/timer/timer';
import { TimerWatch } from '@features/run-timer/TimerWatch';
import type { Area } from './area';

export const timerArea: Area = {
    tabs: { Timer: () => TimerScreen },
    startupTables: [timerDocument],
    background: () => TimerWatch,
};
