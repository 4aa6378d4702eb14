import type { Medication } from '@entities/medication/medication';
import { nearestVersion } from '@entities/medication/schedule';
import { Refusal } from '@shared/lib/feedback/refusal';
import { showToast } from '@shared/lib/feedback/toast';
import { useAction } from '@shared/lib/feedback/useAction';
import { tidyLine } from '@shared/lib/text';
import { moment } from '@shared/lib/time/clock';
import { instantOf, wallClock } from '@shared/lib/time/zone';
import { Button } from '@shared/ui/Button';
import { ChipRow, Choice } from '@shared/ui/Chip';
import { Dialog } from '@shared/ui/Dialog';
import { Field, FieldLabel } from '@shared/ui/Field';
import { WhenField } from '@shared/ui/WhenField';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logExtra, undoAnswer } from './logDose';

interface Props {
    /** At least one. */
    medications: readonly Medication[];
    onClose: () => void;
}

export function ExtraDoseDialog({ medications, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const [chosenId, setChosenId] = useState<string>();
    const [when, setWhen] = useState(() => wallClock(moment().now, moment().zone));
    const [typed, setTyped] = useState<string>();
    const medication = medications.find(({ id }) => id === chosenId) ?? (medications[0] as Medication);
    const doseText = typed ?? nearestVersion(medication, when.day).doseText;

    const save = useAction(async () => {
        if (!when.day || !when.time) throw new Refusal(t('meds.refused.when'));
        const id = await logExtra(medication.id, tidyLine(doseText), instantOf(when.day, when.time, moment().zone));
        onClose();
        showToast(t('meds.logged.extra', { name: medication.name }), () => undoAnswer(id));
    });

    return (
        <Dialog title={t('meds.extra.add')} message={t('meds.extra.hint')} onDismiss={onClose}>
            <Choice
                label={t('meds.extra.which')}
                options={medications.map(({ id, name }) => ({ value: id, label: name }))}
                value={medication.id}
                onChange={setChosenId}
            />
            <Field label={t('meds.editor.dose')} value={doseText} onChangeText={setTyped} />
            <FieldLabel>{t('meds.answer.when')}</FieldLabel>
            <ChipRow className="mb-2 items-center">
                <WhenField
                    mode="date"
                    label={t('meds.answer.day')}
                    value={when.day}
                    onChange={day => setWhen({ ...when, day })}
                />
                <WhenField
                    mode="time"
                    label={t('meds.answer.time')}
                    value={when.time}
                    onChange={time => setWhen({ ...when, time })}
                />
            </ChipRow>
            <Button label={t('common.save')} testID="extra-save" onPress={save} />
            <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
        </Dialog>
    );
}
