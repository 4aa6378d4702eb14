import type { Task } from '@entities/task/task';
import { singlePlan, started, type Session } from '@entities/timer/session';
import type { Instant } from '@shared/lib/time/day';

export const JUST_START_MINUTES = 3;

export interface TaskOptions {
    justStart?: boolean;
    /** The ids of the tasks that follow, in a room reset. */
    queue?: string[];
}

export function taskSession(task: Task, now: Instant, { justStart = false, queue = [] }: TaskOptions): Session {
    const { id, title, lastDoneOn, minutes } = task;
    const plan = singlePlan(justStart ? JUST_START_MINUTES : minutes);
    return started(plan, now, { id, title, lastDoneOn, justStart, queue });
}

/** False once the task has been deleted, or finished away from the timer. */
export const isStillToDo = (task: Task | undefined, session: Session): task is Task =>
    task?.status === 'open' && task.lastDoneOn === session.task?.lastDoneOn;
