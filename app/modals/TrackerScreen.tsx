import { trackerLog, trackerTable } from '@entities/tracker/tracker';
import { markDone, removeEvent, removeTracker } from '@features/keep-lists/trackerActions';
import { useAction } from '@shared/lib/feedback/useAction';
import { useStack, type ScreenProps } from '@shared/lib/navigation';
import { useLazyRows } from '@shared/lib/storage/hooks';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { Button, IconButton } from '@shared/ui/Button';
import { Empty } from '@shared/ui/Empty';
import { List } from '@shared/ui/List';
import { Row } from '@shared/ui/Rows';
import { Screen } from '@shared/ui/Screen';
import { Text } from '@shared/ui/Text';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TrackerScreen({ route }: ScreenProps<'Tracker'>): ReactNode {
    const { trackerId } = route.params;
    const { t } = useTranslation();
    const navigation = useStack();
    const tracker = useLazyRows(trackerTable)?.find(({ id }) => id === trackerId);
    const log = useLazyRows(trackerLog);
    const events = useMemo(() => log?.filter(event => event.trackerId === trackerId).reverse(), [log, trackerId]);
    const didIt = useAction(markDone);
    const forget = useAction(removeEvent);
    const remove = useAction(async () => {
        if (!tracker) return;
        await removeTracker(tracker);
        navigation.goBack();
    });

    return (
        <Screen
            title={t('lists.trackers.history')}
            scrolls={false}
            action={<IconButton icon="trash-2" label={t('lists.trackers.delete')} onPress={remove} />}
            footer={tracker && <Button icon="check" label={t('lists.trackers.didIt')} onPress={() => didIt(tracker)} />}
        >
            <Text variant="heading" className="px-4 pb-3 text-center">
                {tracker?.name}
            </Text>
            {events && (
                <List
                    data={events}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => (
                        <Row
                            label={formatDay(item.day, 'medium')}
                            value={formatTime(item.time)}
                            className="mb-2 rounded-3xl bg-card py-1 pr-2"
                            end={
                                <IconButton
                                    variant="quiet"
                                    icon="x"
                                    label={t('lists.remove', { name: formatDay(item.day, 'medium') })}
                                    onPress={() => forget(item)}
                                />
                            }
                        />
                    )}
                    ListEmptyComponent={
                        <Empty icon="clock" title={t('lists.trackers.never')} hint={t('lists.trackers.historyHint')} />
                    }
                />
            )}
        </Screen>
    );
}
