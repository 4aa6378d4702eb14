import type { Dose } from '@entities/dose/dose';

const MARKS = ['taken', 'untimed', 'skipped', 'missed', 'pending', 'extra'] as const;

export type Mark = (typeof MARKS)[number];

/** Marks differ by shape alone, so they survive a black-and-white printer. */
export interface ChartColors {
    ink: string;
    muted: string;
    line: string;
    raised: string;
    page: string;
}

export const rounded = (value: number): number => Math.round(value * 10) / 10;

export function drawMark(mark: Mark, at: { x: number; y: number }, size: number, { ink, page }: ChartColors): string {
    const [x, y, r] = [rounded(at.x), rounded(at.y), rounded(size)];
    const d = 2 * r;
    const hollow = `fill="${page}" stroke="${ink}" stroke-width="1.1"`;
    switch (mark) {
        case 'taken':
            return `<circle cx="${x}" cy="${y}" r="${r}" fill="${ink}"/>`;
        case 'untimed':
            return `<path d="M${x - r} ${y - r}h${d}v${d}h${-d}z" fill="${ink}"/>`;
        case 'skipped':
            return `<circle cx="${x}" cy="${y}" r="${r}" ${hollow}/>`;
        case 'missed':
            return `<path d="M${x - r} ${y - r}l${d} ${d}m0 ${-d}l${-d} ${d}" stroke="${ink}" stroke-width="1.3"/>`;
        case 'pending':
            return `<path d="M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z" ${hollow}/>`;
        case 'extra':
            return `<path d="M${x} ${y - r}l${r} ${d}h${-d}z" fill="${ink}"/>`;
    }
}

export function markOf({ extra, state, takenAt }: Dose): Mark {
    if (extra) return 'extra';
    return state === 'taken' && takenAt === undefined ? 'untimed' : state;
}

export const marksAmong = (doses: readonly Dose[]): Mark[] =>
    MARKS.filter(mark => doses.some(dose => markOf(dose) === mark));
