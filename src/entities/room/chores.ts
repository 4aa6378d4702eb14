import { isReady } from '@entities/task/rhythm';
import type { Task } from '@entities/task/task';
import { groupBy } from '@shared/lib/list';
import { dayNumber, type Day } from '@shared/lib/time/day';
import { intervalOf } from './freshness';
import type { Room } from './room';

/** Under `undefined` are the tasks with no room, or with one that is gone. */
export function tasksByRoom(tasks: readonly Task[], rooms: readonly Room[]): Map<string | undefined, Task[]> {
    const ids = new Set<string | undefined>(rooms.map(room => room.id));
    return groupBy(tasks, task => (ids.has(task.roomId) ? task.roomId : undefined));
}

/** Those that have waited longest for their rhythm come first, so that a rare chore gets its turn. */
export function readyChores(tasks: readonly Task[], day: Day): Task[] {
    const today = dayNumber(day);
    return tasks
        .filter(task => isReady(task, day))
        .map(task => ({ task, waited: (today - dayNumber(task.readyOn)) / intervalOf(task) }))
        .sort((a, b) => b.waited - a.waited || a.task.minutes - b.task.minutes || (a.task.id < b.task.id ? -1 : 1))
        .map(({ task }) => task);
}

export const restingChores = (tasks: readonly Task[], day: Day): Task[] =>
    tasks
        .filter(task => task.status === 'open' && !isReady(task, day))
        .sort((a, b) => (a.readyOn + a.id < b.readyOn + b.id ? -1 : 1));
