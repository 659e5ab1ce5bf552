import {useFormikContext} from 'formik';
import {type ReactElement, useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {IconButton} from '../controls/IconButton';
import {Input, type InputProps} from '../controls/Input';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useFormField} from './useFormField';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

/** The keyboard and autofill that suit each kind of text. */
const KINDS = {
  text: {},
  name: {autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false},
  email: {...VERBATIM, autoComplete: 'email', keyboardType: 'email-address'},
  password: {...VERBATIM, autoComplete: 'current-password'},
  newPassword: {...VERBATIM, autoComplete: 'new-password'},
  code: {...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off'},
  url: {...VERBATIM, inputMode: 'url'},
  number: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, InputProps {
  kind?: keyof typeof KINDS;
  /** The keyboard's return key submits the form. */
  submits?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  kind = 'text',
  submits,
  ...input
}: Props): ReactElement {
  const {t} = useTranslation('common');
  const {value, error, setValue, touch} = useFormField<string>(name);
  const {submitForm, isSubmitting} = useFormikContext();
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const secret = kind === 'password' || kind === 'newPassword';
  const note = error ?? hint;

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <Input
        {...KINDS[kind]}
        label={label}
        invalid={!!error}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        value={value}
        onChangeText={setValue}
        // Passing through an empty field is not yet a mistake.
        onBlur={() => value && touch()}
        secureTextEntry={secret && !revealed}
        enterKeyHint={submits ? 'go' : undefined}
        onSubmitEditing={() => submits && !isSubmitting && void submitForm()}
        trailing={
          secret && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              color="muted"
              label={t(revealed ? 'hidePassword' : 'showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...input}
      />
    </FieldFrame>
  );
}
