import type { ReportOptions } from '@entities/report/options';
import type { Report } from '@entities/report/report';
import type { ReactNode } from 'react';

export interface PagesPreviewProps {
    report: Report;
    options: ReportOptions;
}

/** On a phone, the share sheet shows the pages itself. */
export const PagesPreview = (_: PagesPreviewProps): ReactNode => null;
