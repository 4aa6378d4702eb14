/** Each document that was turned into a PDF. */
export const printedHtml: string[] = [];
/** The address of each file that reached the share sheet. */
export const sharedFiles: string[] = [];

const mockPrinted = printedHtml;
const mockShared = sharedFiles;
let mockSheetIsOpen = false;

jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(async ({ html }) => ({ uri: `file:///cache/Print/${mockPrinted.push(html)}.pdf` })),
}));

jest.mock('expo-sharing', () => ({
    isAvailableAsync: async () => true,
    shareAsync: jest.fn(async uri => {
        if (mockSheetIsOpen) throw new Error('Another share request is being processed now');
        mockSheetIsOpen = true;
        await Promise.resolve();
        mockShared.push(uri);
        mockSheetIsOpen = false;
    }),
}));

jest.mock('@shared/lib/printing/outbox', () => ({
    outbox: {
        clear: jest.fn(),
        adopt: async (_, name) => `file:///cache/reports/${name}`,
        write: jest.fn((_, name) => `file:///cache/reports/${name}`),
    },
}));

beforeEach(() => {
    printedHtml.length = 0;
    sharedFiles.length = 0;
});
