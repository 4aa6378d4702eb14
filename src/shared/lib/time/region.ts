import { getCalendars, getLocales } from 'expo-localization';
import type { Weekday } from './day';

export interface Region {
    zone: string;
    /** Unknown in some browsers; the language's habit is used then. */
    uses24Hours: boolean | undefined;
    firstWeekday: Weekday;
    /** The device's languages, best first: "en-GB". */
    languageTags: string[];
    country: string | undefined;
}

let known: Region | undefined;

/** Hermes keeps its old time zone until a restart, so the system is asked again on each foreground. */
export function refreshRegion(): Region {
    const [calendar] = getCalendars();
    const locales = getLocales();
    known = {
        zone: calendar.timeZone ?? 'UTC',
        uses24Hours: calendar.uses24hourClock ?? undefined,
        firstWeekday: (calendar.firstWeekday ?? 2) - 1,
        languageTags: locales.map(locale => locale.languageTag),
        country: locales[0].regionCode ?? undefined,
    };
    return known;
}

export const region = (): Region => known ?? refreshRegion();
