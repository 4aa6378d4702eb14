import { wallClock } from '@shared/lib/time/zone';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';
import { everyDose, type Report } from './report';
import { describeEntry, describeReason, describeStatus } from './wording';

const COLUMNS = ['date', 'scheduled', 'medication', 'dose', 'state', 'takenAt', 'reason', 'note', 'entry'] as const;

// Without this mark, Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';
// Only the start is matched, so that a note of several lines is caught too.
const FORMULA = /^[=+\-@\t\r]/;

/** One row a dose. Dates are year first, which spreadsheets read alike in every region. */
export function reportCsv(report: Report, t: TFunction): string {
    const data = everyDose(report).map(dose => {
        const taken = dose.takenAt === undefined ? undefined : wallClock(dose.takenAt, dose.zone);
        return [
            dose.day,
            dose.extra ? '' : dose.time,
            dose.name,
            dose.doseText,
            describeStatus(dose, t),
            taken ? `${taken.day} ${taken.time}` : '',
            describeReason(dose, t),
            dose.note ?? '',
            describeEntry(dose, t),
        ];
    });
    const fields = COLUMNS.map(column => t(`report.column.${column}`));
    return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA });
}
