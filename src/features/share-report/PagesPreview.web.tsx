import { reportHtml } from '@entities/report/document/reportHtml';
import { paperFor } from '@shared/lib/printing/paper';
import { region } from '@shared/lib/time/region';
import { GroupHeading } from '@shared/ui/Rows';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagesPreviewProps } from './PagesPreview';

const FRAME = { width: 720, height: 1020 };

/** The document that will be printed, scaled to the screen's width. */
export function PagesPreview({ report, options }: PagesPreviewProps): ReactNode {
    const { t } = useTranslation();
    const [scale, setScale] = useState(0.5);
    const settled = useDeferredValue(options);
    const html = useMemo(() => reportHtml(report, settled, paperFor(region().country), t), [report, settled, t]);
    return (
        <View className="gap-2">
            <GroupHeading>{t('report.pages')}</GroupHeading>
            <View
                className="overflow-hidden rounded-2xl border border-line"
                style={{ height: FRAME.height * scale }}
                onLayout={({ nativeEvent: { layout } }) => layout.width && setScale(layout.width / FRAME.width)}
            >
                <iframe
                    // A new frame each time: loading into an old one would add to the browser's history.
                    key={html}
                    data-testid="report-preview"
                    title={t('report.document.title')}
                    srcDoc={html}
                    style={{ ...FRAME, position: 'absolute', transform: `scale(${scale})`, transformOrigin: '0 0' }}
                />
            </View>
        </View>
    );
}
