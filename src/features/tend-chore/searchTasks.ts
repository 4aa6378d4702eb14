import type { Task } from '@entities/task/task';
import { fold } from '@shared/lib/text';

/** Folds the titles and steps once. The search wants every word, and puts open tasks first. */
export function taskSearch(tasks: readonly Task[]): (query: string) => Task[] {
    const index = [...tasks]
        .sort((a, b) => Number(a.status === 'done') - Number(b.status === 'done') || b.createdAt - a.createdAt)
        .map(task => ({ task, text: fold([task.title, ...task.steps.map(step => step.text)].join(' ')) }));
    return query => {
        const words = fold(query).split(' ').filter(Boolean);
        return words.length
            ? index.filter(({ text }) => words.every(word => text.includes(word))).map(({ task }) => task)
            : [];
    };
}
