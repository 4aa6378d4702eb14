/** In points. */
export interface Paper {
    width: number;
    height: number;
}

export const PAPER_MARGIN = 28;

const A4: Paper = { width: 595, height: 842 };
const LETTER: Paper = { width: 612, height: 792 };
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (country: string | undefined): Paper =>
    LETTER_COUNTRIES.includes(country ?? '') ? LETTER : A4;
