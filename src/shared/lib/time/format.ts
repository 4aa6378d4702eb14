import { currentLanguage } from '@shared/config/i18n';
import { baseOf, type Language } from '@shared/config/i18n/languages';
import { DAY, MINUTE, minutesOf, type Day, type TimeOfDay, type Weekday } from './day';
import { region } from './region';

const DAY_STYLES = {
    /** 6 Jan */
    short: { day: 'numeric', month: 'short' },
    /** 6 Jan 2027 */
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    /** 6 January 2027 */
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    /** Wed 6 Jan */
    weekday: { weekday: 'short', day: 'numeric', month: 'short' },
    /** January 2027 */
    month: { month: 'long', year: 'numeric' },
    /** Jan 2027 */
    shortMonth: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatters = new Map<string, Intl.DateTimeFormat>();

// Days and times are wall-clock values already, so they are formatted as UTC and no zone can move them.
function format(instant: number, language: Language, name: string, options: Intl.DateTimeFormatOptions): string {
    const locale = region().languageTags.find(tag => baseOf(tag) === baseOf(language)) ?? language;
    const key = `${locale} ${name}`;
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formatters.set(key, formatter);
    return formatter.format(instant);
}

/** The month styles also take a `Month`. */
export const formatDay = (day: Day, style: keyof typeof DAY_STYLES, language = currentLanguage()): string =>
    format(Date.parse(day), language, style, DAY_STYLES[style]);

/** "08:00" or "8:00 AM", as the phone is set. */
export function formatTime(time: TimeOfDay, language = currentLanguage()): string {
    const { uses24Hours } = region();
    if (uses24Hours) return time;
    const instant = minutesOf(time) * MINUTE;
    return uses24Hours === false
        ? format(instant, language, '12 hours', { hour: 'numeric', minute: '2-digit', hour12: true })
        : format(instant, language, 'time', { timeStyle: 'short' });
}

const A_SUNDAY = Date.UTC(2023, 0, 1);

export const formatWeekday = (day: Weekday, width: 'narrow' | 'short' | 'long', language = currentLanguage()): string =>
    format(A_SUNDAY + day * DAY, language, `weekday ${width}`, { weekday: width });

/** The seven weekdays, from the phone's first. */
export const weekInOrder = (): Weekday[] =>
    Array.from({ length: 7 }, (_, index) => (region().firstWeekday + index) % 7);
