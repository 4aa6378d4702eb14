import type { Medication } from '@entities/medication/medication';
import { i18n } from '@shared/config/i18n';
import { ask } from '@shared/lib/feedback/ask';
import { deleteMedication, eraseMedication } from './editMedication';

/** Says whether it was erased. */
export async function askToErase({ id, name }: Medication): Promise<boolean> {
    const answer = await ask({
        title: i18n.t('meds.erase.title', { name }),
        message: i18n.t('meds.erase.message'),
        answers: [{ value: 'erase', label: i18n.t('meds.erase.yes'), testID: 'med-erase-yes' }],
    });
    if (answer) await eraseMedication(id);
    return Boolean(answer);
}

/** Says whether it was deleted. Erasing its history too takes a second answer. */
export async function askToDelete(medication: Medication): Promise<boolean> {
    const answer = await ask({
        title: i18n.t('meds.delete.title', { name: medication.name }),
        message: i18n.t('meds.delete.message'),
        answers: [
            { value: 'keep', label: i18n.t('meds.delete.keep'), testID: 'med-delete-keep' },
            { value: 'erase', label: i18n.t('meds.delete.erase'), testID: 'med-delete-erase' },
        ],
    });
    if (answer === 'erase') return askToErase(medication);
    if (answer) await deleteMedication(medication.id);
    return Boolean(answer);
}
