import { doseTitle } from '@entities/dose/describeDose';
import { SKIP_REASONS, type Dose } from '@entities/dose/dose';
import { ask } from '@shared/lib/feedback/ask';
import { Refusal } from '@shared/lib/feedback/refusal';
import { useAction } from '@shared/lib/feedback/useAction';
import { instantOf, wallClock } from '@shared/lib/time/zone';
import { Button } from '@shared/ui/Button';
import { Chip, ChipRow, Choice } from '@shared/ui/Chip';
import { Dialog } from '@shared/ui/Dialog';
import { Field, FieldLabel } from '@shared/ui/Field';
import { WhenField } from '@shared/ui/WhenField';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveAnswer } from './logDose';

const STATES = ['taken', 'skipped'] as const;

/** Fills in a missed dose, or corrects a logged one. */
export function AnswerDialog({ dose, onClose }: { dose: Dose; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const before = wallClock(dose.takenAt ?? dose.scheduledAt, dose.zone);
    const [state, setState] = useState<(typeof STATES)[number]>(dose.state === 'skipped' ? 'skipped' : 'taken');
    const [day, setDay] = useState(before.day);
    const [time, setTime] = useState(before.time);
    const [unsure, setUnsure] = useState(dose.state === 'taken' && dose.takenAt === undefined);
    const [reason, setReason] = useState(dose.reason);
    const [note, setNote] = useState(dose.note ?? '');

    const takenAt = (): number | undefined => {
        if (unsure) return undefined;
        if (!day || !time) throw new Refusal(t('meds.refused.when'));
        // An untouched time keeps its seconds, so that adding a note isn't a correction.
        const untouched = day === before.day && time === before.time;
        return (untouched && dose.takenAt) || instantOf(day, time, dose.zone);
    };
    const save = useAction(async () => {
        await saveAnswer(dose.id, state === 'taken' ? { state, takenAt: takenAt() } : { state }, { reason, note });
        onClose();
    });
    const leave = async (): Promise<void> => {
        const answers = [
            { value: 'keep', label: t('common.unsaved.keep') },
            { value: 'discard', label: t('common.unsaved.discard') },
        ] as const;
        const isUntouched = note === (dose.note ?? '');
        if (isUntouched || (await ask({ title: t('common.unsaved.title'), answers, dismiss: null })) === 'discard')
            onClose();
    };

    return (
        <Dialog title={doseTitle(dose)} onDismiss={leave}>
            {!dose.extra && (
                <Choice
                    label={t('meds.answer.what')}
                    options={STATES.map(value => ({
                        value,
                        label: t(`meds.state.${value}`),
                        testID: `answer-${value}`,
                    }))}
                    value={state}
                    onChange={setState}
                />
            )}
            <FieldLabel>{t(state === 'taken' ? 'meds.answer.when' : 'meds.answer.reasonOptional')}</FieldLabel>
            {state === 'taken' ? (
                <ChipRow className="items-center">
                    {!unsure && (
                        <>
                            <WhenField mode="date" label={t('meds.answer.day')} value={day} onChange={setDay} />
                            <WhenField
                                mode="time"
                                label={t('meds.answer.time')}
                                testID="answer-time"
                                value={time}
                                onChange={setTime}
                            />
                        </>
                    )}
                    <Chip label={t('meds.answer.unsure')} selected={unsure} onPress={() => setUnsure(!unsure)} />
                </ChipRow>
            ) : (
                <ChipRow>
                    {SKIP_REASONS.map(one => (
                        <Chip
                            key={one}
                            label={t(`meds.reason.${one}`)}
                            selected={one === reason}
                            onPress={() => setReason(one === reason ? undefined : one)}
                        />
                    ))}
                </ChipRow>
            )}
            <Field
                multiline
                label={t('meds.answer.noteOptional')}
                testID="answer-note"
                className="mb-2"
                value={note}
                onChangeText={setNote}
            />
            <Button label={t('common.save')} testID="answer-save" onPress={save} />
            <Button variant="quiet" label={t('common.cancel')} onPress={leave} />
        </Dialog>
    );
}
