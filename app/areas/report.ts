import { ReportScreen } from '@app/modals/ReportScreen';
import { printing } from '@shared/lib/printing/printing';
import type { Area } from './area';

export const reportArea: Area = {
    pages: { Report: () => ReportScreen },
    erase: printing.clear,
};
