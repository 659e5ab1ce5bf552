import {useFormikContext} from 'formik';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {announce} from '../basics/announce';
import {Banner} from '../layout/Banner';

/**
 * Goes just above the submit button. Shows the form's `status`, or else points
 * at field errors, which may have scrolled out of sight.
 */
export function FormError(): ReactElement | null {
  const {t} = useTranslation('common');
  const form = useFormikContext();
  const refused = form.submitCount > 0 && !form.isValid;
  const fallback = refused ? t('invalid.form') : '';
  const message = typeof form.status === 'string' ? form.status : fallback;
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  return message ? <Banner tint="danger" message={message} /> : null;
}
