import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {Button, type ButtonProps} from '../controls/Button';

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  /** The form saves on the phone, so drawing a spinner would only delay the result. */
  instant?: boolean;
}

export function SubmitButton({instant, ...button}: Props): ReactElement {
  const {submitForm, isSubmitting} = useFormikContext();

  return (
    <Button
      {...button}
      busy={isSubmitting && !instant}
      onPress={() => isSubmitting || submitForm()}
    />
  );
}
