import { hashText } from '../random';

export const ROOT = 'adhd/';
export const JOURNAL = `${ROOT}journal`;
export const WIPING = `${ROOT}wiping`;

/** Where a part lives. */
export interface Place {
    table: string;
    part: string;
}

export const dataKey = ({ table, part }: Place): string => `${ROOT}data/${table}/${part}`;

/** Named after its content, so that keeping the same bytes twice makes one copy. */
export const unreadableKey = ({ table, part }: Place, text: string): string =>
    `${ROOT}unreadable/${table}/${part}/${hashText(text).toString(36)}`;

export function placeOf(key: string, area: 'data' | 'unreadable'): Place | undefined {
    if (!key.startsWith(`${ROOT}${area}/`)) return undefined;
    const [, , table = '', part = ''] = key.split('/');
    return { table, part };
}
