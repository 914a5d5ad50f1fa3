import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as es from './locales/es';
import { declareLanguage } from './platformLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = { en: { ...en }, es: { ...es } };
const DEFAULT_LANGUAGE = 'en';

export type Language = keyof typeof resources;

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in resources;
}

/** The first of the device's preferred languages that the app supports. */
function getDeviceLanguage(): Language {
  const codes = getLocales().map(locale => locale.languageCode);
  return codes.find(isSupportedLanguage) ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();
i18n.on('languageChanged', declareLanguage);

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isSupportedLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}
