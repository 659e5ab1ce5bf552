import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from '../assets/locales/en/all';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: {escapeValue: false},
});

/** For code outside a component; components use `useTranslation`. */
export const i18n = i18next;
