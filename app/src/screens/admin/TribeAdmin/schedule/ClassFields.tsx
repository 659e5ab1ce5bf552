import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../../components/form/DateTimeField';
import {DisciplineField} from '../../../../components/form/DisciplineField';
import {FieldPair} from '../../../../components/form/FieldPair';
import {TextField} from '../../../../components/form/TextField';
import {Banner} from '../../../../components/layout/Banner';

interface Props {
  disciplines: string[];
  /** A class that has a check-in cannot be moved. */
  fixed?: boolean;
}

export function ClassFields({disciplines, fixed}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  return (
    <>
      <DisciplineField
        name="discipline"
        label={t('form.discipline')}
        suggestions={disciplines}
      />
      {fixed ? (
        <Banner message={t('form.fixed')} />
      ) : (
        <>
          <DateTimeField name="date" mode="date" label={t('form.date')} />
          <DateTimeField name="time" mode="time" label={t('form.time')} />
        </>
      )}
      <FieldPair>
        <TextField
          name="durationMin"
          kind="number"
          label={t('form.duration')}
        />
        <TextField name="capacity" kind="number" label={t('form.capacity')} />
      </FieldPair>
      <TextField name="room" label={t('form.room')} />
    </>
  );
}
