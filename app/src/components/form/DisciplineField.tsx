import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Input} from '../controls/Input';
import {FieldFrame} from './FieldFrame';
import {useCommonDisciplines} from './useCommonDisciplines';
import {type FieldProps, useFormField} from './useFormField';

interface Props extends FieldProps {
  /** The common disciplines unless given. */
  suggestions?: readonly string[];
}

/** One discipline: a suggested one, or any other typed in. */
export function DisciplineField({
  name,
  label,
  hint,
  suggestions,
}: Props): ReactElement {
  const {t} = useTranslation('common');
  const {value, error, setValue} = useFormField<string>(name);
  const common = useCommonDisciplines();
  const offered = suggestions?.length ? suggestions : common;
  // Typing "Dance" on the way to "Dancehall" must not empty the input.
  const [typing, setTyping] = useState(false);
  const typed = typing || !offered.includes(value);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceGroup
        label={label}
        options={offered.map(text => ({value: text, label: text}))}
        value={value}
        onChange={chosen => {
          setTyping(false);
          setValue(chosen);
        }}
      />
      <Input
        label={t('otherDiscipline')}
        placeholder={t('otherDiscipline')}
        invalid={!!error}
        value={typed ? value : ''}
        onChangeText={text => {
          setTyping(true);
          setValue(text);
        }}
      />
    </FieldFrame>
  );
}
