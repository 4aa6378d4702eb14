import { canUndo } from '@entities/dose/answers';
import { doseTitle } from '@entities/dose/describeDose';
import { doseLog, type Dose } from '@entities/dose/dose';
import { useAction } from '@shared/lib/feedback/useAction';
import { useMonths } from '@shared/lib/storage/hooks';
import { useMoment } from '@shared/lib/time/clock';
import { monthOf } from '@shared/lib/time/day';
import { Button } from '@shared/ui/Button';
import { Sheet } from '@shared/ui/Sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerDialog } from './AnswerDialog';
import { DoseFacts } from './DoseFacts';
import { undoAnswer } from './logDose';
import { tapDose } from './tapDose';

/** A dose's details, with the ways to answer it, fill it in, correct it or undo it. */
export function DoseSheet({ dose: opened, onClose }: { dose: Dose; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const at = useMoment();
    const [editing, setEditing] = useState(false);
    // A notification's Taken can log the dose while the sheet is open.
    const record = useMonths(doseLog, [monthOf(opened.day)])?.find(({ id }) => id === opened.id);
    const dose = { ...opened, ...record };
    const answer = useAction((state: 'taken' | 'skipped') => {
        onClose();
        return tapDose(dose, state);
    });
    const undo = useAction(async () => {
        await undoAnswer(dose.id);
        onClose();
    });

    if (editing) return <AnswerDialog dose={dose} onClose={onClose} />;
    const isLogged = dose.loggedAt !== undefined;
    return (
        <Sheet title={doseTitle(dose)} onClose={onClose}>
            <DoseFacts dose={dose} />
            {dose.state === 'pending' && (
                <>
                    <Button label={t('meds.taken')} testID="sheet-taken" onPress={() => answer('taken')} />
                    <Button
                        variant="outlined"
                        label={t('common.skip')}
                        testID="dose-skip"
                        onPress={() => answer('skipped')}
                    />
                </>
            )}
            {(isLogged || dose.scheduledAt <= at.now) && (
                <Button
                    variant={dose.state === 'pending' ? 'quiet' : 'filled'}
                    label={t(`meds.sheet.edit.${dose.state}`)}
                    testID="dose-edit"
                    onPress={() => setEditing(true)}
                />
            )}
            {(dose.extra || canUndo(dose, at)) && (
                <Button
                    variant="outlined"
                    label={t(dose.extra ? 'meds.extra.remove' : 'common.undo')}
                    testID="dose-undo"
                    onPress={undo}
                />
            )}
        </Sheet>
    );
}
