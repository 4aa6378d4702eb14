import { readyChores, restingChores } from '@entities/room/chores';
import { freshnessOf } from '@entities/room/freshness';
import type { Room } from '@entities/room/room';
import { choreDay } from '@entities/task/rhythm';
import type { Task } from '@entities/task/task';
import { AddChores } from '@features/add-chores/AddChores';
import { toggled } from '@shared/lib/list';
import { useFromMoment } from '@shared/lib/time/clock';
import { Icon } from '@shared/ui/Icon';
import { List } from '@shared/ui/List';
import { Row } from '@shared/ui/Rows';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoreRow } from './ChoreRow';
import { ChoreSheet } from './ChoreSheet';
import { ChoreSwipe } from './ChoreSwipe';
import { RoomSummary } from './RoomSummary';

const READY_SHOWN = 3;

type Fold = 'more' | 'resting';

/** A few ready chores. The others are folded away, with no count. */
export function ChoreList({ room, tasks }: { room?: Room; tasks: readonly Task[] }): ReactNode {
    const { t } = useTranslation();
    const day = useFromMoment(choreDay);
    const [unfolded, setUnfolded] = useState<Fold[]>([]);
    const [openId, setOpenId] = useState<string>();
    const { ready, resting, freshness } = useMemo(
        () => ({
            ready: readyChores(tasks, day),
            resting: restingChores(tasks, day),
            freshness: freshnessOf(tasks, day),
        }),
        [tasks, day]
    );
    const folded = (fold: Fold, chores: Task[]): (Fold | Task)[] =>
        chores.length ? [fold, ...(unfolded.includes(fold) ? chores : [])] : [];

    return (
        <>
            <List
                data={[
                    ...ready.slice(0, READY_SHOWN),
                    ...folded('more', ready.slice(READY_SHOWN)),
                    ...folded('resting', resting),
                ]}
                keyExtractor={item => (typeof item === 'string' ? item : item.id)}
                getItemType={item => typeof item}
                ListHeaderComponent={<RoomSummary room={room} freshness={freshness} ready={ready} />}
                ListFooterComponent={<AddChores room={room} tasks={tasks} />}
                renderItem={({ item }) =>
                    typeof item === 'string' ? (
                        <Row
                            label={t(`rooms.list.${item}`)}
                            aria-expanded={unfolded.includes(item)}
                            end={<Icon name={unfolded.includes(item) ? 'chevron-up' : 'chevron-down'} color="muted" />}
                            onPress={() => setUnfolded(toggled(unfolded, item))}
                        />
                    ) : (
                        // The key keeps a recycled row from showing up swiped open.
                        <ChoreSwipe key={item.id} task={item} day={day}>
                            <ChoreRow task={item} day={day} onOpen={setOpenId} />
                        </ChoreSwipe>
                    )
                }
            />
            {openId && <ChoreSheet taskId={openId} day={day} onClose={() => setOpenId(undefined)} />}
        </>
    );
}
