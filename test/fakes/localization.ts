const defaults = { timeZone: 'Europe/London', languageTag: 'en-GB', uses24hourClock: true, firstWeekday: 2 };

/** The phone's settings. The app reads them again on each foreground. */
export const phone = { ...defaults };

export const resetPhone = () => Object.assign(phone, defaults);

export const getCalendars = () => [{ ...phone, calendar: 'gregory' }];

export const getLocales = () => [{ languageTag: phone.languageTag, regionCode: phone.languageTag.split('-')[1] }];
