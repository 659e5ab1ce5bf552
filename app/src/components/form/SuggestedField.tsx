import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Input} from '../controls/Input';
import {FieldFrame} from './FieldFrame';
import {useFormField, type FieldProps} from './useFormField';

interface Props extends FieldProps {
  suggestions: readonly string[];
  /** Hears of each new value, chosen or typed. */
  onChange?: (value: string) => void;
}

/** Optional text, with chips that fill it in. A chosen chip empties it again. */
export function SuggestedField({
  name,
  label,
  suggestions,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('common');
  const {value, error, setValue} = useFormField<string>(name);
  const change = (text: string): void => {
    setValue(text);
    onChange?.(text);
  };
  return (
    <FieldFrame label={label} error={error}>
      {suggestions.length > 0 && (
        <ChoiceGroup
          label={t('suggestions')}
          options={suggestions.map(text => ({value: text, label: text}))}
          value={value}
          onChange={chosen => change(chosen === value ? '' : chosen)}
        />
      )}
      <Input
        label={label}
        invalid={!!error}
        value={value}
        onChangeText={change}
      />
    </FieldFrame>
  );
}
