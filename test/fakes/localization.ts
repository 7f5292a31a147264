const DEFAULT_PHONE_LOCALE = {
  languageCode: 'en',
  languageTag: 'en-US',
  regionCode: 'US',
  decimalSeparator: '.',
  uses24hourClock: false,
  timeZone: 'UTC',
};

/** What the fake expo-localization reports. Assign to its fields before rendering. */
export const phoneLocale = { ...DEFAULT_PHONE_LOCALE };

export function resetPhoneLocale(): void {
  Object.assign(phoneLocale, DEFAULT_PHONE_LOCALE);
}

const getLocales = () => [{ ...phoneLocale }];

export { getLocales, getLocales as useLocales, getLocales as getCalendars };
