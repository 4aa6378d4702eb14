import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** One line as it is stored: composed characters, single spaces, nothing invisible at its ends. */
export const tidyLine = (text: string): string =>
    text
        .normalize('NFC')
        .replace(/[\u200b\u2060]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

/** Length as a person counts it: an emoji is one character. */
export const characterCount = (text: string): number => countGraphemes(text);

/** The first `limit` characters, never cutting one in half. */
export function clip(text: string, limit: number): string {
    if (text.length <= limit) return text;
    let kept = '';
    let count = 0;
    for (const character of splitGraphemes(text)) {
        if (count++ === limit) break;
        kept += character;
    }
    return kept;
}

/** For comparing and searching: without case, accents, width or extra spaces. */
export const fold = (text: string): string =>
    tidyLine(text)
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/ß/g, 'ss');

/** The first number in typed text, rounded: "10 min" and "１０" are both 10. */
export function typedNumber(text: string): number | undefined {
    const digits = /-?\d+([.,]\d+)?/.exec(text.normalize('NFKC'))?.[0];
    return digits === undefined ? undefined : Math.round(Number(digits.replace(',', '.')));
}

const LIST_MARK =
    /^(?:[•◦▪‣·・●○☐☑✓✔□]\s*|[-–—*+](?:\s+|$|(?=[^\d\s]))|\(?[\d０-９]{1,3}[.)．）、](?![\d０-９])\s*|\[[ xX]?\]\s*)+/;

/** The items of a pasted list, without bullets, numbers or blank lines. */
export const listItems = (text: string): string[] =>
    text
        .split(/[\r\n\u2028\u2029]+/)
        .map(line => tidyLine(line).replace(LIST_MARK, ''))
        .filter(Boolean);
