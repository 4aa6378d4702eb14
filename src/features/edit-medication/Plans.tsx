import { describeSchedule } from '@entities/medication/describeSchedule';
import type { Break, Medication } from '@entities/medication/medication';
import { useAction } from '@shared/lib/feedback/useAction';
import { shiftDay, type Day } from '@shared/lib/time/day';
import { formatDay } from '@shared/lib/time/format';
import { Button, IconButton } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { Row, RowGroup } from '@shared/ui/Rows';
import { WhenField } from '@shared/ui/WhenField';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelPlannedChange, endBreak, planBreak } from './editMedication';

/** Coming dose changes and breaks. These are saved at once, apart from the form around them. */
export function Plans({ medication, today }: { medication: Medication; today: Day }): ReactNode {
    const { t } = useTranslation();
    const { id, versions, breaks } = medication;
    const [planned, setPlanned] = useState<Break>();
    const cancel = useAction((from: Day) => cancelPlannedChange(id, from));
    const end = useAction((from: Day) => endBreak(id, from));
    const save = useAction(async (days: Break) => {
        await planBreak(id, days);
        setPlanned(undefined);
    });

    return (
        <>
            <RowGroup heading={t('meds.plans.heading')}>
                {versions
                    .filter(({ from }, index) => index && from > today)
                    .map(version => (
                        <Row
                            key={version.from}
                            label={t('meds.plans.change', { day: formatDay(version.from, 'weekday') })}
                            hint={describeSchedule(version)}
                            end={
                                <IconButton
                                    icon="x"
                                    label={t('meds.plans.cancel')}
                                    onPress={() => cancel(version.from)}
                                />
                            }
                        />
                    ))}
                {breaks
                    .filter(({ to }) => to >= today)
                    .map(({ from, to }) => (
                        <Row
                            key={from}
                            label={t('meds.breaks.one')}
                            hint={`${formatDay(from, 'weekday')} – ${formatDay(to, 'weekday')}`}
                            end={<IconButton icon="x" label={t('meds.breaks.end')} onPress={() => end(from)} />}
                        />
                    ))}
                <Row
                    icon="pause"
                    label={t('meds.breaks.plan')}
                    testID="med-plan-break"
                    onPress={() => setPlanned({ from: shiftDay(today, 1), to: shiftDay(today, 2) })}
                />
            </RowGroup>
            {planned && (
                <Dialog
                    title={t('meds.breaks.plan')}
                    message={t('meds.breaks.hint')}
                    onDismiss={() => setPlanned(undefined)}
                >
                    {(['from', 'to'] as const).map(edge => (
                        <Row
                            key={edge}
                            className="px-0 py-0"
                            label={t(`meds.breaks.${edge}`)}
                            end={
                                <WhenField
                                    mode="date"
                                    label={t(`meds.breaks.${edge}`)}
                                    testID={`break-${edge}`}
                                    value={planned[edge]}
                                    onChange={day => setPlanned({ ...planned, [edge]: day })}
                                />
                            }
                        />
                    ))}
                    <Button label={t('common.save')} testID="break-save" onPress={() => save(planned)} />
                    <Button variant="quiet" label={t('common.cancel')} onPress={() => setPlanned(undefined)} />
                </Dialog>
            )}
        </>
    );
}
