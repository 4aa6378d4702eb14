import { isReady } from '@entities/task/rhythm';
import type { Task } from '@entities/task/task';
import { clamp } from '@shared/lib/list';
import { hashText, seededRandom } from '@shared/lib/random';
import { daysBetween, type Day } from '@shared/lib/time/day';
import type { DrawState } from './drawState';

// Past this, waiting adds no weight, so an avoided task doesn't always lead.
const WAIT_CAP_DAYS = 14;

export interface Deck {
    /** Every candidate, in this round's order. */
    cards: readonly Task[];
    byId: ReadonlyMap<string, Task>;
}

export const isStarted = (task: Task): boolean => task.steps.some(step => step.done);

export function weightOf(task: Task, day: Day): number {
    const waited = clamp(daysBetween(task.readyOn, day), 0, WAIT_CAP_DAYS);
    return (isStarted(task) ? 4 : 1) * (10 / (task.minutes + 5)) * (1 + waited / WAIT_CAP_DAYS);
}

export const isOffered = (task: Task, state: DrawState, day: Day): boolean =>
    isReady(task, day) && !state.notToday.includes(task.id);

/** Resting or set aside, but not already done today. */
export const canBeDoneAnyway = (task: Task, day: Day): boolean =>
    task.status === 'open' && (!task.repeat || task.lastDoneOn !== day);

function candidates(tasks: readonly Task[], state: DrawState, day: Day): Task[] {
    const { maxMinutes = Infinity, roomId, anyway } = state;
    const offered = tasks.filter(task => isOffered(task, state, day));
    const pool = anyway && !offered.length ? tasks.filter(task => canBeDoneAnyway(task, day)) : offered;
    return pool.filter(task => task.minutes <= maxMinutes && (!roomId || task.roomId === roomId));
}

// Each task gets its own seeded lot (Efraimidis–Spirakis), so adding or removing one doesn't reorder the others.
function shuffle(tasks: readonly Task[], day: Day, round: number): Task[] {
    const seed = hashText(`${day} ${round}`);
    return tasks
        .map(task => ({ task, lot: -Math.log(1 - seededRandom(seed ^ hashText(task.id))()) / weightOf(task, day) }))
        .sort((a, b) => a.lot - b.lot)
        .map(({ task }) => task);
}

const lastDealt = new WeakMap<readonly Task[], { key: string; deck: Deck }>();

/** Kept for as long as the tasks and the filters stay the same, so that Another doesn't shuffle again. */
export function deckOf(tasks: readonly Task[], state: DrawState, day: Day): Deck {
    const key = [day, state.round, state.maxMinutes, state.roomId, state.anyway, ...state.notToday].join();
    const dealt = lastDealt.get(tasks);
    if (dealt?.key === key) return dealt.deck;
    const cards = shuffle(candidates(tasks, state, day), day, state.round);
    const deck = { cards, byId: new Map(cards.map(task => [task.id, task])) };
    lastDealt.set(tasks, { key, deck });
    return deck;
}
