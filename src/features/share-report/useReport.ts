import { doseLog } from '@entities/dose/dose';
import { medicationTable } from '@entities/medication/medication';
import type { Range } from '@entities/report/range';
import { readReport, type Report } from '@entities/report/report';
import { store } from '@shared/lib/storage/instance';
import { moment, onForeground } from '@shared/lib/time/clock';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The report is undefined while it is read. It follows changes, such as a dose filled in from History. */
export function useReport(range: Range): { report: Report | undefined; progress: number } {
    const [progress, setProgress] = useState(0);
    const { data, refetch } = useQuery({
        queryKey: ['report-preview', range.first, range.last],
        queryFn: () => readReport(range, moment(), setProgress).finally(() => setProgress(0)),
        staleTime: 0,
        gcTime: 0,
        throwOnError: true,
    });
    useEffect(() => store.subscribe(() => void refetch(), [doseLog, medicationTable]), [refetch]);
    useEffect(() => onForeground(() => void refetch()), [refetch]);
    return { report: data, progress };
}
