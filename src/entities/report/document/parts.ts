import { escape } from 'html-escaper';
import { LINE, textHeight, type Block, type Section } from './pages';

export interface Column {
    title: string;
    width: number;
    isNumber?: boolean;
}

const HEADING_HEIGHT = 34;
const ROWS_KEPT_TOGETHER = 24;
const CELL_GAP = 10;
const ROW_PADDING = { total: 8, part: 1, plain: 5 };

export const heading = (text: string): Block => ({ html: `<h2>${escape(text)}</h2>`, height: HEADING_HEIGHT });

export const paragraph = (text: string): Block => ({ html: `<p>${escape(text)}</p>`, height: textHeight(text) + 3 });

export const joined = (blocks: readonly Block[]): Block => ({
    html: blocks.map(block => block.html).join(''),
    height: blocks.reduce((total, block) => total + block.height, 0),
});

export function row(columns: readonly Column[], cells: readonly string[], kind: keyof typeof ROW_PADDING): Block {
    const indent = kind === 'part' ? 12 : 0;
    const heights = columns.map(({ isNumber, width }, index) =>
        isNumber ? LINE : textHeight(cells[index] ?? '', width - CELL_GAP - indent)
    );
    const html = columns.map(
        ({ isNumber }, index) => `<td${isNumber ? ' class="n"' : ''}>${escape(cells[index] ?? '')}</td>`
    );
    return { html: `<tr class="${kind}">${html.join('')}</tr>`, height: Math.max(...heights) + ROW_PADDING[kind] };
}

/** Rows in runs that stay on one page, each under `lead`, so that no row is parted from its medication's name. */
export const underLead = (lead: Block, rows: readonly Block[]): Block[] =>
    Array.from({ length: Math.max(1, Math.ceil(rows.length / ROWS_KEPT_TOGETHER)) }, (_, index) =>
        joined([lead, ...rows.slice(index * ROWS_KEPT_TOGETHER, (index + 1) * ROWS_KEPT_TOGETHER)])
    );

export function table(title: string, columns: readonly Column[], blocks: Block[]): Section {
    const tail = '</tbody></table>';
    const cells = columns.map(
        ({ title, width, isNumber }) =>
            `<th style="width:${width}px"${isNumber ? ' class="n"' : ''}>${escape(title)}</th>`
    );
    if (columns.every(column => !column.title))
        return { head: joined([heading(title), { html: '<table><tbody>', height: 0 }]), tail, blocks };
    const height = Math.max(...columns.map(column => textHeight(column.title, column.width + 8))) + 3;
    const html = `<table><thead><tr>${cells.join('')}</tr></thead><tbody>`;
    return { head: joined([heading(title), { html, height }]), tail, blocks };
}
