import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import common from '../src/assets/locales/en/common';
import errors from '../src/assets/locales/en/errors';

// For tests of the parts that sit below core/ and its translations.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {common, errors}},
  interpolation: {escapeValue: false},
});
