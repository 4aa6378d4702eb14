import { useAction } from '@shared/lib/feedback/useAction';
import { fold } from '@shared/lib/text';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { Field } from '@shared/ui/Field';
import { Row } from '@shared/ui/Rows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function EraseRow({ erase }: { erase: () => Promise<void> }): ReactNode {
    const { t } = useTranslation();
    const [typed, setTyped] = useState<string>();
    const confirm = useAction(erase);
    const word = t('settings.erase.word');
    const close = (): void => setTyped(undefined);
    return (
        <>
            <Row icon="trash-2" label={t('settings.erase.open')} testID="erase-open" onPress={() => setTyped('')} />
            {typed !== undefined && (
                <Dialog title={t('settings.erase.open')} message={t('settings.erase.message')} onDismiss={close}>
                    <Field
                        label={t('settings.erase.prompt', { word })}
                        testID="erase-word"
                        autoCapitalize="none"
                        value={typed}
                        onChangeText={setTyped}
                    />
                    <Button
                        label={t('settings.erase.confirm')}
                        testID="erase-confirm"
                        disabled={fold(typed) !== fold(word)}
                        onPress={confirm}
                    />
                    <Button variant="quiet" label={t('common.cancel')} onPress={close} />
                </Dialog>
            )}
        </>
    );
}
