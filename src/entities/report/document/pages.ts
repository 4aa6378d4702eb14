import { sum } from '@shared/lib/list';

// Phones' web views split rows, drop table heads and have no page counters, so pages are laid out here.

/** Never split across pages. Heights are in CSS pixels, and err on the tall side. */
export interface Block {
    html: string;
    height: number;
}

export interface Section {
    /** Repeated on every page that the section reaches. */
    head: Block;
    /** Closes what `head` opened. */
    tail?: string;
    blocks: Block[];
}

export const PAGE_WIDTH = 660;
export const LINE = 15;
const FONT_SIZE = 11;
/** A section no taller than this moves to the next page whole. */
const SHORT_SECTION = 160;

function widthInEms(character: string): number {
    if (character >= '\u1100') return 1.1;
    if (/[MWmw@%ЖМШЩЫЮФжмшщыюф]/.test(character)) return 1;
    return /[a-z\d\s.,:]/.test(character) ? 0.6 : 0.75;
}

export const textWidth = (text: string, size = FONT_SIZE): number => sum([...text].map(widthInEms)) * size;

/** The height of wrapped text. A tenth of each line is given up to ragged ends. */
export const textHeight = (text: string, width = PAGE_WIDTH): number =>
    Math.max(1, Math.ceil(textWidth(text) / (width * 0.9))) * LINE;

/** Each page's HTML. A section without blocks is left out, so no page is blank and no heading stands alone. */
export function paginate(sections: readonly Section[], room: number): string[] {
    const pages: string[] = [];
    let page: string[] = [];
    let used = 0;
    for (const { head, tail = '', blocks } of sections) {
        let isOpen = false;
        const whole = sum(blocks.map(block => block.height));
        for (const block of blocks) {
            const needed = isOpen ? block.height : head.height + (whole <= SHORT_SECTION ? whole : block.height);
            if (used && used + needed > room) {
                pages.push(page.join('') + (isOpen ? tail : ''));
                [page, used, isOpen] = [[], 0, false];
            }
            for (const { html, height } of isOpen ? [block] : [head, block]) {
                page.push(html);
                used += height;
            }
            isOpen = true;
        }
        if (isOpen) page.push(tail);
    }
    return [...pages, page.join('')];
}
