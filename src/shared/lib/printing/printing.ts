import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { outbox } from './outbox';
import { PAPER_MARGIN, type Paper } from './paper';

// iOS takes its margins from here only, and Android from the document's own CSS only.
const margins = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

/** Names are given without their extension. A cancelled share looks like a success on both systems. */
export const printing = {
    async sharePdf(html: string, name: string, paper: Paper): Promise<void> {
        const { uri } = await printToFileAsync({ html, ...paper, margins });
        await shareAsync(await outbox.adopt(uri, `${name}.pdf`), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareCsv(text: string, name: string): Promise<void> {
        const type = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
        await shareAsync(outbox.write(text, `${name}.csv`), type);
    },
    clear: async (): Promise<void> => outbox.clear(),
};
