import { useLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '@/domain/profile';
import { useSettings } from '@/lib/settings/useSettings';

/** The language chosen in Settings, else the first of the phone's languages that the app has. */
export function useLanguage(): Language {
  const { language } = useSettings();
  const phoneLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return language === 'system' ? (phoneLanguages[0] ?? 'en') : language;
}
