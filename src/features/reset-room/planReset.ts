import type { Task } from '@entities/task/task';

/** The chores that fit, taken in the order given and led through shortest first, for an easy start. */
export function planReset(ready: readonly Task[], minutes: number): Task[] {
    const plan: Task[] = [];
    let left = minutes;
    for (const task of ready) {
        if (task.minutes > left) continue;
        plan.push(task);
        left -= task.minutes;
    }
    return plan.sort((a, b) => a.minutes - b.minutes);
}
