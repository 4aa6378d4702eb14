import type { ReactNode } from 'react';
import { useScheme } from './Themed';
import type { WhenFieldProps } from './WhenField';

export function WhenField({ mode, label, value, onChange, testID }: WhenFieldProps): ReactNode {
    return (
        <input
            type={mode}
            max={mode === 'date' ? '9998-12-31' : undefined}
            aria-label={label}
            data-testid={testID}
            value={value}
            onChange={event => onChange(event.target.value)}
            className="min-h-11 rounded-full border border-line bg-page px-4 font-body text-base text-ink"
            style={{ colorScheme: useScheme() }}
        />
    );
}
