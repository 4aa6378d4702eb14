import { taskTable } from '@entities/task/task';
import { phaseAt, type Session } from '@entities/timer/session';
import { useElapsed } from '@entities/timer/useElapsed';
import { useIsFocused } from '@react-navigation/native';
import { useAction } from '@shared/lib/feedback/useAction';
import { useRow } from '@shared/lib/storage/hooks';
import { Button } from '@shared/ui/Button';
import { Row, RowGroup } from '@shared/ui/Rows';
import { Screen } from '@shared/ui/Screen';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pauseTimer, resumeTimer, stopTimer } from './controls';
import { finishTimedTask, leaveTask } from './moveOn';
import { Ring } from './Ring';
import { CurrentStep, TickedSteps } from './TaskSteps';

function SessionRing({ session }: { session: Session }): ReactNode {
    const { t } = useTranslation();
    const elapsed = useElapsed(session);
    const inView = useIsFocused();
    const { kind, cycle, start, end } = phaseAt(session.plan, elapsed);
    const isRunning = session.runningSince !== undefined;

    const caption = (): string | undefined => {
        if (!isRunning) return t('timer.paused');
        if (kind === 'break') return t('timer.break');
        if (session.plan.cycles > 1) return t('timer.focusOf', { cycle, of: session.plan.cycles });
        return session.task?.justStart ? t('timer.justStart') : undefined;
    };
    return (
        <Ring
            remaining={end - elapsed}
            length={end - start}
            draining={isRunning && inView}
            color={kind === 'break' ? 'water' : 'carrot'}
            caption={caption()}
        />
    );
}

export function RunningTimer({ session }: { session: Session }): ReactNode {
    const { t } = useTranslation();
    const task = useRow(taskTable, session.task?.id);
    const next = useRow(taskTable, session.task?.queue[0]);
    const run = useAction((action: () => Promise<unknown>) => action());
    const isRunning = session.runningSince !== undefined;

    const controls = (
        <>
            {task && (
                <Button
                    size="lg"
                    icon="check"
                    label={t('timer.finish')}
                    testID="timer-finish"
                    onPress={() => run(() => finishTimedTask(task.id))}
                />
            )}
            <View className="flex-row gap-2">
                <Button
                    grow
                    variant={task ? 'outlined' : 'filled'}
                    icon={isRunning ? 'pause' : 'play'}
                    label={t(isRunning ? 'timer.pause' : 'timer.resume')}
                    testID={isRunning ? 'timer-pause' : 'timer-resume'}
                    onPress={() => run(isRunning ? pauseTimer : resumeTimer)}
                />
                <Button
                    grow
                    variant="outlined"
                    icon="square"
                    label={t('timer.stop')}
                    testID="timer-stop"
                    onPress={() => run(stopTimer)}
                />
            </View>
        </>
    );
    return (
        <Screen variant="tab" title={t('timer.title')} footer={controls}>
            {task && (
                <Text variant="heading" testID="timer-task" className="text-center">
                    {task.title}
                </Text>
            )}
            {task && <CurrentStep task={task} />}
            <View className="grow justify-center">
                <SessionRing session={session} />
            </View>
            {task && next && (
                <RowGroup>
                    <Row
                        label={t('timer.skip')}
                        hint={t('timer.upNext', { title: next.title })}
                        icon="skip-forward"
                        end={null}
                        testID="timer-skip"
                        onPress={() => run(() => leaveTask(task.id))}
                    />
                </RowGroup>
            )}
            {task && <TickedSteps task={task} />}
        </Screen>
    );
}
