// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

/** The app's i18next instance. Components use `useTranslation()` instead. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: {...english}}},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});
