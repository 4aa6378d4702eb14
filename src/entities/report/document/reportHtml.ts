import { currentLanguage } from '@shared/config/i18n';
import type { Paper } from '@shared/lib/printing/paper';
import { escape } from 'html-escaper';
import type { TFunction } from 'i18next';
import type { ReportOptions } from '../options';
import { everyDose, type Report } from '../report';
import { describeRange } from '../wording';
import { doseListSection, factsSection, textSection, timingSection } from './details';
import { chartSection, figuresSection, titleSection } from './overview';
import { paginate } from './pages';
import { pageHeight, styleSheet } from './style';

const FOOTER_HEIGHT = 40;

/** The whole document, with nothing to fetch. */
export function reportHtml(report: Report, options: ReportOptions, paper: Paper, t: TFunction): string {
    const doses = everyDose(report);
    const remarkable = doses.filter(dose => dose.extra || dose.note);
    const sections = [
        titleSection(report, options, t),
        figuresSection(report, t),
        chartSection(report, t),
        textSection(t('report.document.questions'), options.questions.split('\n')),
        timingSection(report, t),
        factsSection(report, t),
        doseListSection(t('report.document.notes'), remarkable, t),
        textSection(t('report.document.method'), [t('report.document.selfReported'), t('report.document.formula')]),
        doseListSection(t('report.document.appendix'), options.appendix ? doses : [], t),
    ];
    const title = escape(`${t('report.document.title')} · ${describeRange(report.range, 'medium', t)}`);
    const pages = paginate(sections, pageHeight(paper) - FOOTER_HEIGHT).map((content, index, { length }) => {
        const number = escape(t('report.document.page', { page: index + 1, pages: length }));
        const footer = `<div><span>${title}</span><span>${number}</span></div>${escape(t('report.document.footer'))}`;
        return `<section class="page"><main>${content}</main><footer>${footer}</footer></section>`;
    });
    return (
        `<!doctype html><html lang="${currentLanguage()}"><head><meta charset="utf-8"><title>${title}</title>` +
        `<meta name="viewport" content="width=device-width,initial-scale=1"><style>${styleSheet(paper)}</style></head>` +
        `<body>${pages.join('')}</body></html>`
    );
}
