import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DateTimeInput} from '../../device/DateTimeInput';
import {useEnlarged} from '../../device/fontScale';
import {IconButton} from '../controls/IconButton';
import {useInputStyles} from '../controls/inputStyles';
import {FieldFrame} from './FieldFrame';
import {useFormField, type FieldProps} from './useFormField';

interface Props extends FieldProps {
  /** The value is `2027-03-23` or `18:00`, and empty until chosen. */
  mode: 'date' | 'time';
  min?: string;
  max?: string;
  /** Offers a button that empties the field. */
  optional?: boolean;
}

export function DateTimeField({
  name,
  label,
  hint,
  optional,
  ...picker
}: Props): ReactElement {
  const inputStyles = useInputStyles();
  const {t} = useTranslation('common');
  const {value, error, setValue} = useFormField<string>(name);
  const enlarged = useEnlarged(StyleSheet.flatten(inputStyles.text), 1.5);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[inputStyles.pill, !!error && inputStyles.invalid]}>
        <View style={inputStyles.fill}>
          <DateTimeInput
            {...picker}
            label={label}
            placeholder={t(
              picker.mode === 'date' ? 'chooseDate' : 'chooseTime',
            )}
            value={value}
            onChange={setValue}
            style={[inputStyles.control, inputStyles.text, enlarged]}
          />
        </View>
        {optional && !!value && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clear', {label})}
            onPress={() => setValue('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}
