import { describeState, doseTitle } from '@entities/dose/describeDose';
import type { Dose } from '@entities/dose/dose';
import { isEarly, nextAndOlder } from '@entities/dose/today';
import { useTodaysDoses } from '@entities/dose/useTodaysDoses';
import { tapDose } from '@features/log-dose/tapDose';
import { useAction } from '@shared/lib/feedback/useAction';
import { openTab } from '@shared/lib/navigation';
import { formatTime } from '@shared/lib/time/format';
import { Button } from '@shared/ui/Button';
import { Icon } from '@shared/ui/Icon';
import { Row, RowGroup } from '@shared/ui/Rows';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** How long a logged dose stays in place, so that a double tap can't land on the next one. */
const HELD_MS = 2000;
const OLDER_LINES = 3;

export function NextDose(): ReactNode {
    const { t } = useTranslation();
    const view = useTodaysDoses();
    const [heldId, setHeldId] = useState<string>();
    const take = useAction((dose: Dose) => {
        setHeldId(dose.id);
        return tapDose(dose, 'taken');
    });
    const held = view?.doses.find(dose => dose.id === heldId);
    const heldState = held?.state;
    useEffect(() => {
        if (!heldState) return;
        const timeout = setTimeout(() => setHeldId(undefined), HELD_MS);
        return () => clearTimeout(timeout);
    }, [heldId, heldState]);

    if (!view) return null;
    const { next, older } = nextAndOlder(view.doses, view.now);
    const shown = held ?? next ?? view.doses.filter(dose => dose.loggedAt !== undefined).at(-1);
    if (!shown) return null;

    const timeOf = ({ day, time }: Dose): string =>
        day < view.today ? t('meds.home.yesterday', { time: formatTime(time) }) : formatTime(time);
    const isPending = shown.state === 'pending';
    return (
        <RowGroup>
            <Row
                testID="home-dose"
                className="min-h-20"
                label={`${timeOf(shown)} · ${doseTitle(shown)}`}
                hint={shown.state === 'taken' ? describeState(shown, t) : view.lastTakenText(shown.medicationId)}
                value={shown.state === 'skipped' ? describeState(shown, t) : undefined}
                end={
                    isPending ? (
                        <Button
                            variant={isEarly(shown, view.now) ? 'outlined' : 'filled'}
                            label={t('meds.taken')}
                            aria-label={t('meds.takenLabel', { dose: doseTitle(shown), time: timeOf(shown) })}
                            testID="home-dose-taken"
                            onPress={() => take(shown)}
                        />
                    ) : (
                        shown.state === 'taken' && <Icon name="check-circle" color="leaf" />
                    )
                }
            />
            {view.isIncomplete && <Row icon="info" label={t('meds.incomplete')} />}
            {older
                .filter(dose => dose !== shown)
                .slice(-OLDER_LINES)
                .map(dose => (
                    <Row
                        key={dose.id}
                        label={t('meds.home.notLogged', { time: timeOf(dose) })}
                        hint={doseTitle(dose)}
                        onPress={() => openTab('Meds')}
                    />
                ))}
        </RowGroup>
    );
}
