import type {TFunction} from 'i18next';
import {getI18n} from 'react-i18next';

/** The `common` strings in the current language, for code outside a component. */
export function commonText(): TFunction<'common'> {
  return getI18n().getFixedT(null, 'common');
}
