/** Hermes has no `Map.groupBy`. Groups keep the order in which they first appear. */
export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
    const groups = new Map<Key, T[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
    const result = [...items];
    result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
    return result;
}

/** With the item if it was missing, and without it if it was there. */
export const toggled = <T>(items: readonly T[], item: T): T[] =>
    items.includes(item) ? items.filter(other => other !== item) : [...items, item];

export const sum = (numbers: readonly number[]): number => numbers.reduce((total, number) => total + number, 0);

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function median(numbers: readonly number[]): number | undefined {
    const sorted = [...numbers].sort((a, b) => a - b);
    const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
    return middle.length ? sum(middle) / middle.length : undefined;
}
