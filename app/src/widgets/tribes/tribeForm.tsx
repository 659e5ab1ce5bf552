import {limits} from '@group-fitness/domain/limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {DisciplinesField} from '../../components/form/DisciplinesField';
import {TextField} from '../../components/form/TextField';
import {choicesRule, textRule} from '../../utils/fieldRules';

export const tribeSchema = object({
  name: textRule(limits.tribeName),
  disciplines: choicesRule(limits.disciplinesPerTribe),
});

export function TribeFields(): ReactElement {
  const {t} = useTranslation('tribes');
  return (
    <>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
      <DisciplinesField name="disciplines" label={t('fields.disciplines')} />
    </>
  );
}
