import { useTimerState } from '@entities/timer/timer';
import { drawAnother, putBackOnCard, showPrevious } from '@features/draw-card/cardActions';
import type { Suggestion } from '@features/draw-card/cardView';
import { finishTask } from '@features/finish-task/finishTask';
import { startTask } from '@features/run-timer/startTask';
import { announce } from '@shared/lib/announce';
import { attempt } from '@shared/lib/feedback/attempt';
import { showToast } from '@shared/lib/feedback/toast';
import { useAction } from '@shared/lib/feedback/useAction';
import { openTab } from '@shared/lib/navigation';
import { Button, IconButton } from '@shared/ui/Button';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardFooter } from './CardFooter';
import { Swipeable } from './Swipeable';
import { TaskFace } from './TaskFace';

export function SuggestedTask({ suggestion, onMore }: { suggestion: Suggestion; onMore: () => void }): ReactNode {
    const { t } = useTranslation();
    const { task, reason, isOnlyOne, canStepBack, offersJustStart } = suggestion;
    const isTiming = useTimerState() === 'running';
    const start = useAction((justStart: boolean) => startTask(task, { justStart }));
    const finish = useAction(() => finishTask(task.id, { alsoOnUndo: tx => putBackOnCard(tx, task.id) }));
    const pass = (): Promise<boolean> =>
        attempt(async () => {
            await drawAnother();
            if (isOnlyOne) showToast(t('card.onlyOne'));
        });

    // Focus stays on Another, so the new card is read out.
    useEffect(() => {
        if (canStepBack) announce(task.title);
    }, [canStepBack, task.title]);

    return (
        <View className="gap-1">
            <Swipeable faceId={task.id} onSwipe={pass}>
                <TaskFace task={task} reason={reason} />
            </Swipeable>
            <View className="flex-row gap-2">
                <Button
                    grow
                    size="lg"
                    variant="outlined"
                    className="px-2"
                    label={t('card.another')}
                    testID="card-another"
                    onPress={pass}
                />
                <Button
                    grow
                    size="lg"
                    className="px-2"
                    icon={isTiming ? undefined : 'play'}
                    label={t(isTiming ? 'card.backToTimer' : 'card.doIt')}
                    testID={isTiming ? 'card-back-to-timer' : 'card-do-it'}
                    onPress={() => (isTiming ? openTab('Timer') : start(false))}
                />
            </View>
            {offersJustStart && !isTiming && (
                <Button
                    variant="outlined"
                    size="sm"
                    icon="zap"
                    className="mt-1 border-line bg-page"
                    label={t('card.justStart')}
                    testID="card-just-start"
                    onPress={() => start(true)}
                />
            )}
            <CardFooter onMore={onMore}>
                <Button
                    variant="quiet"
                    size="sm"
                    className="px-2"
                    icon="check"
                    label={t('card.alreadyDone')}
                    testID="card-already-done"
                    onPress={finish}
                />
                {canStepBack && (
                    <IconButton
                        variant="quiet"
                        icon="corner-up-left"
                        className="ml-auto"
                        label={t('card.previous')}
                        testID="card-previous"
                        onPress={() => attempt(showPrevious)}
                    />
                )}
            </CardFooter>
        </View>
    );
}
