import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../utils/sizes';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useInputStyles} from '../controls/inputStyles';
import {Touchable} from '../controls/Touchable';
import {SelectSheet, type SelectOption} from '../overlays/SelectSheet';
import {FieldFrame} from './FieldFrame';
import {useFormField, type FieldProps} from './useFormField';

interface Props extends FieldProps {
  options: readonly SelectOption[];
  placeholder?: string;
}

/** One choice from a long list, found by searching. */
export function SelectField({
  name,
  label,
  hint,
  options,
  placeholder,
}: Props): ReactElement {
  const inputStyles = useInputStyles();
  const {t} = useTranslation('common');
  const {value, error, setValue} = useFormField<string>(name);
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('labelled', {label, value: shown})}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[inputStyles.pill, styles.pill, !!error && inputStyles.invalid]}>
        <Text color={chosen ? 'text' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pill: {paddingLeft: space.lg, paddingRight: space.md},
  value: {flex: 1, fontSize: 16, lineHeight: 24},
});
