import { i18n } from '@shared/config/i18n';
import { Refusal } from '@shared/lib/feedback/refusal';
import { newId } from '@shared/lib/id';
import { clamp } from '@shared/lib/list';
import { checkedSteps } from '@shared/lib/steps';
import { store } from '@shared/lib/storage/instance';
import { defineCollection } from '@shared/lib/storage/table';
import type { Transaction } from '@shared/lib/storage/transaction';
import { characterCount, tidyLine } from '@shared/lib/text';
import { daySchema, instantSchema, type Day } from '@shared/lib/time/day';
import type { Moment } from '@shared/lib/time/zone';
import * as v from 'valibot';
import { choreDay, firstReadyDay, repeatSchema, type Repeat } from './rhythm';

export const MIN_MINUTES = 3;
export const MAX_MINUTES = 30;
export const MAX_TITLE_LENGTH = 80;
const MAX_OPEN_TASKS = 5000;

const taskSchema = v.object({
    id: v.string(),
    title: v.pipe(v.string(), v.nonEmpty()),
    minutes: v.pipe(v.number(), v.integer(), v.minValue(MIN_MINUTES), v.maxValue(MAX_MINUTES)),
    roomId: v.optional(v.string()),
    steps: v.array(v.object({ id: v.string(), text: v.string(), done: v.boolean() })),
    repeat: v.optional(repeatSchema),
    /** A repeating chore stays open for ever: it is ready or resting. */
    status: v.picklist(['open', 'done']),
    readyOn: daySchema,
    lastDoneOn: v.optional(daySchema),
    /** The latest days that earned a reward. Undo leaves them, so nothing pays twice. */
    paidDays: v.optional(v.array(daySchema)),
    /** Whether the offer to match the real rhythm has been answered. */
    rhythmOffered: v.optional(v.boolean()),
    createdAt: instantSchema,
});

export type Task = v.InferOutput<typeof taskSchema>;

export const taskTable = defineCollection('tasks', taskSchema, 128);

export interface NewTask {
    title: string;
    minutes: number;
    roomId?: string;
    steps?: readonly string[];
    repeat?: Repeat;
    readyOn?: Day;
}

/** What is wrong with a typed title, if anything. */
export function titleProblem(typed: string): string | undefined {
    const title = tidyLine(typed);
    if (!title) return i18n.t('task.titleBlank');
    if (characterCount(title) > MAX_TITLE_LENGTH) return i18n.t('common.tooLong', { limit: MAX_TITLE_LENGTH });
    return undefined;
}

export function checkedTitle(typed: string): string {
    const problem = titleProblem(typed);
    if (problem) throw new Refusal(problem);
    return tidyLine(typed);
}

export const clampMinutes = (minutes: number): number => clamp(Math.round(minutes), MIN_MINUTES, MAX_MINUTES);

/** Refuses when one more open task would pass the limit. */
export async function checkRoomForTask(tx: Transaction): Promise<void> {
    const tasks = await tx.rows(taskTable);
    if (tasks.length >= MAX_OPEN_TASKS && tasks.filter(task => task.status === 'open').length >= MAX_OPEN_TASKS)
        throw new Refusal(i18n.t('task.tooMany', { limit: MAX_OPEN_TASKS }));
}

export async function addTask(tx: Transaction, input: NewTask, at: Moment): Promise<Task> {
    const task: Task = {
        id: newId(),
        title: checkedTitle(input.title),
        minutes: clampMinutes(input.minutes),
        roomId: input.roomId,
        steps: checkedSteps((input.steps ?? []).map(text => ({ id: newId(), text, done: false }))),
        repeat: input.repeat,
        status: 'open',
        readyOn: firstReadyDay(input.repeat, input.readyOn ?? choreDay(at)),
        createdAt: at.now,
    };
    await checkRoomForTask(tx);
    tx.put(taskTable, task);
    return task;
}

export const tickStep = (taskId: string, stepId: string, done: boolean): Promise<void> =>
    store.transact(async tx => {
        const task = await tx.get(taskTable, taskId);
        if (!task) return;
        tx.put(taskTable, { ...task, steps: task.steps.map(step => (step.id === stepId ? { ...step, done } : step)) });
    });
