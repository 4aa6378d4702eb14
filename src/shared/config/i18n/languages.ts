/** Each language under its own name. */
export const LANGUAGE_NAMES = {
    en: 'English',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const baseOf = (tag: string): string => tag.replace(/-.*/, '');

/** The first of the device's languages that the app speaks. */
export const bestLanguage = (tags: readonly string[]): Language =>
    tags.flatMap(tag => LANGUAGES.filter(language => baseOf(language) === baseOf(tag)))[0] ?? 'en';
