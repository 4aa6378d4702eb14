import { ReportScreen } from '@app/modals/ReportScreen';
import { reportDocument } from '@entities/report/options';
import { printing } from '@shared/lib/printing/printing';
import type { Area } from './area';

export const reportArea: Area = {
    pages: { Report: () => ReportScreen },
    otherTables: () => [reportDocument],
    erase: printing.clear,
};
