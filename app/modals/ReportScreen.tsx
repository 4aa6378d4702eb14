import { reportDocument } from '@entities/report/options';
import { ReportForm } from '@features/share-report/ReportForm';
import { useLazyDocument } from '@shared/lib/storage/hooks';
import type { ReactNode } from 'react';

export function ReportScreen(): ReactNode {
    const saved = useLazyDocument(reportDocument);
    return saved ? <ReportForm saved={saved} /> : null;
}
