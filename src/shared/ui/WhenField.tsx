import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { moment } from '@shared/lib/time/clock';
import { formatDay, formatTime } from '@shared/lib/time/format';
import { region } from '@shared/lib/time/region';
import { todayAt } from '@shared/lib/time/zone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Chip } from './Chip';

export interface WhenFieldProps {
    mode: 'time' | 'date';
    /** Read by screen readers. */
    label: string;
    /** A `TimeOfDay` or a `Day`. Empty while there is none, which a browser also gives halfway through typing. */
    value: string;
    onChange: (value: string) => void;
    testID?: string;
}

/** The system's time or date picker. It runs in UTC, so that no zone or clock change can move a wall-clock value. */
export function WhenField({ mode, label, value, onChange, testID }: WhenFieldProps): ReactNode {
    const { t } = useTranslation();
    const isTime = mode === 'time';
    const shown = value || (isTime ? '08:00' : todayAt(moment()));
    const picker = {
        mode,
        value: new Date(isTime ? `2024-01-15T${shown}Z` : `${shown}T12:00Z`),
        timeZoneName: 'UTC',
        onValueChange: (_: unknown, picked: Date) =>
            onChange(isTime ? picked.toISOString().slice(11, 16) : picked.toISOString().slice(0, 10)),
    };
    if (Platform.OS === 'ios' && value)
        return <DateTimePicker {...picker} display="compact" accessibilityLabel={label} testID={testID} />;

    const text = value ? (isTime ? formatTime(value) : formatDay(value, 'medium')) : t('common.choose');
    return (
        <Chip
            icon={isTime ? 'clock' : 'calendar'}
            label={text}
            aria-label={`${label}, ${text}`}
            testID={testID}
            onPress={() =>
                Platform.OS === 'ios'
                    ? onChange(shown)
                    : DateTimePickerAndroid.open({ ...picker, is24Hour: region().uses24Hours })
            }
        />
    );
}
