import { getCalendars, useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { createFormatter, type FormatOptions, type Formatter } from './formatter';

export const FormatOptionsContext = createContext<FormatOptions | null>(null);

/** Reads the phone's locale. The root layout calls this once, because each call crosses into native code. */
export function usePhoneFormatOptions(): FormatOptions {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ regionCode, decimalSeparator }] = useLocales();
  const [[{ uses24hourClock, timeZone }], setCalendars] = useState(getCalendars);

  // The time zone and the clock format can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setCalendars(getCalendars()));
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      t,
      language,
      regionCode,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: uses24hourClock ?? false,
      timeZone: timeZone ?? 'UTC',
    }),
    [t, language, regionCode, decimalSeparator, uses24hourClock, timeZone],
  );
}

export function useFormatOptions(): FormatOptions {
  const options = use(FormatOptionsContext);
  if (!options) throw new Error('useFormatOptions requires FormatOptionsContext');
  return options;
}

/** Formats in the phone's time zone. Health data uses `usePatientFormatter` instead. */
export function useFormatter(): Formatter {
  const options = useFormatOptions();
  return useMemo(() => createFormatter(options), [options]);
}
