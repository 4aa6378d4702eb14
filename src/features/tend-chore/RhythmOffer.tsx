import type { Task } from '@entities/task/task';
import { useAction } from '@shared/lib/feedback/useAction';
import type { Day } from '@shared/lib/time/day';
import { Button } from '@shared/ui/Button';
import { Card } from '@shared/ui/Card';
import { Text } from '@shared/ui/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { answerRhythmOffer } from './choreActions';
import { rhythmToOffer } from './realRhythm';

export function RhythmOffer({ task, newestFirst }: { task: Task; newestFirst: readonly Day[] }): ReactNode {
    const { t } = useTranslation();
    const answer = useAction(answerRhythmOffer);
    const days = rhythmToOffer(task, newestFirst);
    if (!days) return null;
    return (
        <Card className="gap-3">
            <Text>{t('rooms.history.offer', { count: days })}</Text>
            <Button label={t('rooms.history.match')} onPress={() => answer(task.id, days)} />
            <Button variant="quiet" label={t('rooms.history.keep')} onPress={() => answer(task.id)} />
        </Card>
    );
}
