// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

/** Phones derive the app's language from `supportedLocales` in the app config. */
export const declareLanguage: (language: string) => void = () => {};
