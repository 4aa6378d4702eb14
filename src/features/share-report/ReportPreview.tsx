import type { ReportOptions } from '@entities/report/options';
import type { Range } from '@entities/report/range';
import { withoutMedications } from '@entities/report/report';
import { describeRange } from '@entities/report/wording';
import { useStack } from '@shared/lib/navigation';
import { Button } from '@shared/ui/Button';
import { Empty } from '@shared/ui/Empty';
import { Problem } from '@shared/ui/Field';
import { Bar } from '@shared/ui/Progress';
import { GroupHeading } from '@shared/ui/Rows';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicationCard } from './MedicationCard';
import { OptionFields } from './OptionFields';
import { PagesPreview } from './PagesPreview';
import { useReport } from './useReport';

interface Props {
    range: Range;
    options: ReportOptions;
    onChange: (change: Partial<ReportOptions>) => void;
}

/** What the report will say, and the options that change it. */
export function ReportPreview({ range, options, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useStack();
    const { report: whole, progress } = useReport(range);
    const report = useMemo(() => whole && withoutMedications(whole, options.leftOut), [whole, options.leftOut]);
    return (
        <>
            <GroupHeading>{describeRange(range, 'medium', t)}</GroupHeading>
            {!report && <Bar share={progress} label={t('report.reading')} />}
            {report?.hasUnreadableDays && <Problem>{t('report.document.unreadable')}</Problem>}
            {report?.medications.length === 0 && (
                <Empty icon="file-text" title={t('report.document.empty')} hint={t('report.emptyHint')} />
            )}
            {report?.medications.map(medication => (
                <MedicationCard key={medication.id} medication={medication} report={report} />
            ))}
            {report?.medications.some(({ tally }) => tally.missed) && (
                <Button
                    variant="quiet"
                    size="sm"
                    label={t('report.fillIn')}
                    onPress={() => navigation.push('History', { state: 'missed' })}
                />
            )}
            <OptionFields options={options} medications={whole?.medications ?? []} onChange={onChange} />
            {report && <PagesPreview report={report} options={options} />}
        </>
    );
}
