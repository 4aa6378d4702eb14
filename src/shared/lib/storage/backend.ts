/** The part of AsyncStorage that the store uses. Only a write to a single key is taken to be atomic. */
export interface Backend {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiSet(entries: [string, string][]): Promise<void>;
    multiRemove(keys: string[]): Promise<void>;
}

/** Stored text by key; null where there is none. */
export type Texts = Map<string, string | null>;

export async function readTexts(backend: Backend, keys: string[]): Promise<Texts> {
    return new Map(keys.length ? await backend.multiGet(keys) : []);
}

export async function writeTexts(backend: Backend, texts: Texts): Promise<void> {
    const entries = [...texts];
    const removed = entries.filter(([, text]) => text === null).map(([key]) => key);
    const kept = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    if (removed.length) await backend.multiRemove(removed);
    if (kept.length) await backend.multiSet(kept);
}
