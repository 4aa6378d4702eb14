import { daysFrom, lastDayOf, shiftMonth, weekdayOf, type Day, type Month } from '@shared/lib/time/day';
import { formatDay, formatWeekday, weekInOrder } from '@shared/lib/time/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
    month: Month;
    /** The months that can be paged to. */
    first: Month;
    last: Month;
    onMonthChange: (month: Month) => void;
    /** Fills a seventh of the width. */
    renderDay: (day: Day) => ReactNode;
}

export function MonthCalendar({ month, first, last, onMonthChange, renderDay }: Props): ReactNode {
    const { t } = useTranslation();
    const week = weekInOrder();
    const days = daysFrom(`${month}-01`, lastDayOf(month));
    const lead = week.indexOf(weekdayOf(`${month}-01`));
    return (
        <View>
            <View className="flex-row items-center">
                <IconButton
                    icon="chevron-left"
                    label={t('common.previousMonth')}
                    disabled={month <= first}
                    onPress={() => onMonthChange(shiftMonth(month, -1))}
                />
                <Text role="heading" aria-level={2} variant="strong" className="flex-1 text-center">
                    {formatDay(month, 'month')}
                </Text>
                <IconButton
                    icon="chevron-right"
                    label={t('common.nextMonth')}
                    disabled={month >= last}
                    onPress={() => onMonthChange(shiftMonth(month, 1))}
                />
            </View>
            <View aria-hidden className="flex-row pb-1">
                {week.map(weekday => (
                    <Text key={weekday} variant="overline" tone="muted" className="flex-1 text-center">
                        {formatWeekday(weekday, 'narrow')}
                    </Text>
                ))}
            </View>
            {Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, row) => (
                <View key={row} className="flex-row">
                    {week.map((weekday, column) => {
                        const day = days[row * 7 + column - lead];
                        return (
                            <View key={weekday} className="flex-1">
                                {day && renderDay(day)}
                            </View>
                        );
                    })}
                </View>
            ))}
        </View>
    );
}
