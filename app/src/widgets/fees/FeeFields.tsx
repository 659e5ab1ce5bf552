import {monthOf} from '@group-fitness/domain/dates';
import {FEE_STATUSES} from '@group-fitness/domain/fees';
import {localDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FieldPair} from '../../components/form/FieldPair';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {serverNow} from '../../core/serverClock';
import {dateLabel} from '../../utils/format';
import {monthsAround} from './feeForm';

/** `month` is the one that the form opened with, which may be far from this one. */
export function FeeFields({
  timezone,
  month,
}: {
  timezone: string;
  month: string;
}): ReactElement {
  const {t} = useTranslation('fees');
  const months = new Set([
    ...monthsAround(monthOf(localDate(serverNow(), timezone))),
    month,
  ]);
  return (
    <>
      <FieldPair>
        <TextField name="amount" label={t('amount')} kind="decimal" />
        <TextField
          name="currency"
          label={t('currency')}
          kind="code"
          placeholder={t('currencyExample')}
        />
      </FieldPair>
      <SelectField
        name="period"
        label={t('period')}
        options={[...months].map(value => ({
          value,
          label: dateLabel(value, 'month'),
        }))}
      />
      <ChoiceField
        name="status"
        label={t('status')}
        hint={t('statusHint')}
        options={FEE_STATUSES.map(value => ({
          value,
          label: t(`statuses.${value}`),
        }))}
      />
      <TextField name="note" label={t('note')} hint={t('noteHint')} />
    </>
  );
}
