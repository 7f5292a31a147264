import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
  initAsync: false,
  // React Native renders strings as text. HTML output escapes its own values.
  interpolation: { escapeValue: false },
});
