import { chartKey, chartSvg } from '@entities/report/chart/chart';
import type { MedicationReport, Report } from '@entities/report/report';
import { describeAdherence } from '@entities/report/wording';
import { Card } from '@shared/ui/Card';
import { Text } from '@shared/ui/Text';
import { usePalette } from '@shared/ui/Themed';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const CHART_HEIGHT = 140;

interface Props {
    medication: MedicationReport;
    report: Report;
}

export const MedicationCard = memo(function MedicationCard({ medication, report }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = usePalette();
    const [width, setWidth] = useState(0);
    const { name, tally, periods } = medication;
    const { scheduled, taken, skipped, missed, pending } = tally;
    const doseTexts = periods.map(period => period.doseText).filter(Boolean);
    return (
        <Card className="gap-2">
            <View className="flex-row items-start gap-3">
                <View className="flex-1">
                    <Text variant="heading">{name}</Text>
                    {doseTexts.length > 0 && <Text tone="muted">{doseTexts.join(' → ')}</Text>}
                </View>
                <Text variant="display">{describeAdherence(tally, t)}</Text>
            </View>
            <Text variant="small" tone="muted">
                {t(pending ? 'report.countsPending' : 'report.counts', { scheduled, taken, skipped, missed, pending })}
            </Text>
            <View
                accessible
                role="img"
                aria-label={t('report.document.chartOf', { name })}
                style={{ height: CHART_HEIGHT }}
                onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
            >
                {width > 0 && (
                    <SvgXml xml={chartSvg(medication, report.range, { width, height: CHART_HEIGHT, colors }, t)} />
                )}
            </View>
            <View aria-hidden className="flex-row flex-wrap gap-x-3">
                {chartKey({ ...report, medications: [medication] }, colors, t).map(({ picture, text }) => (
                    <View key={text} className="flex-row items-center gap-1">
                        <SvgXml xml={picture} />
                        <Text variant="small" tone="muted">
                            {text}
                        </Text>
                    </View>
                ))}
            </View>
        </Card>
    );
});
