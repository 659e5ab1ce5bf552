import {limits} from '@group-fitness/domain/limits';
import {disciplineKey, tidyLine} from '@group-fitness/domain/text';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton';
import {Input} from '../controls/Input';
import {MultiChoiceGroup} from '../controls/MultiChoiceGroup';
import {FieldFrame} from './FieldFrame';
import {useCommonDisciplines} from './useCommonDisciplines';
import {type FieldProps, useFormField} from './useFormField';

/**
 * Several disciplines. What is being typed is already in the form's value, so
 * it is saved even if the person never presses Add.
 */
export function DisciplinesField({
  name,
  label,
  hint,
}: FieldProps): ReactElement {
  const {t} = useTranslation('common');
  const {value, error, setValue} = useFormField<string[]>(name);
  const common = useCommonDisciplines();
  const [draft, setDraft] = useState({text: '', adds: ''});
  const chosen = value.filter(discipline => discipline !== draft.adds);
  const offered = [...new Set([...common, ...chosen])];

  const update = (picked: string[], text: string): void => {
    const meant =
      offered.find(known => disciplineKey(known) === disciplineKey(text)) ??
      tidyLine(text);
    const adds = picked.includes(meant) ? '' : meant;
    setDraft({text, adds});
    setValue(adds ? [...picked, adds] : picked);
  };
  const keepDraft = (): void => setDraft({text: '', adds: ''});

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <MultiChoiceGroup
        label={label}
        options={offered.map(text => ({value: text, label: text}))}
        values={chosen}
        onChange={picked => update(picked, draft.text)}
      />
      <Input
        label={t('otherDiscipline')}
        placeholder={t('otherDiscipline')}
        invalid={!!error}
        maxLength={limits.discipline.max}
        value={draft.text}
        onChangeText={text => update(chosen, text)}
        onSubmitEditing={keepDraft}
        enterKeyHint="done"
        trailing={
          <IconButton
            icon="plus-circle"
            label={t('addDiscipline')}
            disabled={!draft.text.trim()}
            onPress={keepDraft}
          />
        }
      />
    </FieldFrame>
  );
}
