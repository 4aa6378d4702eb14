import { describeState, doseTitle } from '@entities/dose/describeDose';
import type { Dose } from '@entities/dose/dose';
import { useToday } from '@shared/lib/time/clock';
import { shiftDay, type Day } from '@shared/lib/time/day';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { Icon } from '@shared/ui/Icon';
import { GroupHeading, Row } from '@shared/ui/Rows';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from './timeline';

const STATE_ICONS = { taken: 'check-circle', skipped: 'minus-circle', missed: 'circle', pending: 'clock' } as const;

function DayHeading({ day }: { day: Day }): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const near = { [today]: t('common.today'), [shiftDay(today, -1)]: t('common.yesterday') };
    const date = formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium');
    return <GroupHeading className="pb-2 pt-4">{near[day] ?? date}</GroupHeading>;
}

function DoseRow({ dose, onPress }: { dose: Dose; onPress: () => void }): ReactNode {
    const { t } = useTranslation();
    const details = [
        dose.extra ? t('history.extra') : formatTime(dose.time),
        dose.addedLater && t('history.addedLater'),
        dose.firstAnswer && t('history.changedLater'),
    ];
    return (
        <View className="pb-1.5">
            <Row
                testID="history-dose"
                className="gap-3 rounded-3xl bg-card px-4"
                icon={dose.extra ? 'plus-circle' : STATE_ICONS[dose.state]}
                label={doseTitle(dose)}
                hint={details.filter(Boolean).join(' · ')}
                value={describeState(dose, t)}
                end={null}
                onPress={onPress}
            />
        </View>
    );
}

export function TimelineRow({ entry, onOpen }: { entry: Entry; onOpen: (doseId: string) => void }): ReactNode {
    if (entry.type === 'day') return <DayHeading day={entry.day} />;
    if (entry.type === 'dose') return <DoseRow dose={entry.dose} onPress={() => onOpen(entry.dose.id)} />;
    return (
        <View className="flex-row items-center gap-3 px-4 py-2">
            <Icon name={entry.note.icon} color="muted" />
            <Text variant="small" tone="muted" className="flex-1">
                {entry.note.text}
            </Text>
        </View>
    );
}
