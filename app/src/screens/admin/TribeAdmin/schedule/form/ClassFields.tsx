import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {roomKey} from '@group-fitness/domain/timetable';
import {useFormikContext} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../../../components/form/DateTimeField';
import {DisciplineField} from '../../../../../components/form/DisciplineField';
import {FieldPair} from '../../../../../components/form/FieldPair';
import {SuggestedField} from '../../../../../components/form/SuggestedField';
import {TextField} from '../../../../../components/form/TextField';
import {Banner} from '../../../../../components/layout/Banner';
import {ListRow} from '../../../../../components/layout/ListRow';
import {useRead} from '../../../../../hooks/useRead';
import {rosterQuery} from '../../../../../services/members.api';
import {classDefaultsQuery} from '../../../../../services/schedule.api';
import {dotted} from '../../../../../utils/format';
import type {ClassValues} from './values';

interface Props {
  tribe: MyTribe;
  /** A class that has a check-in cannot be moved. */
  fixed?: boolean;
  /** Goes under the date and time. */
  children?: ReactNode;
}

const RARER = ['title', 'teacher', 'address', 'note'] as const;

function RarerFields({tribe}: Pick<Props, 'tribe'>): ReactElement {
  const {t} = useTranslation('schedule');
  const staff =
    useRead(rosterQuery(tribe.id)).data?.items.filter(
      ({role}) => role !== 'student',
    ) ?? [];
  return (
    <>
      <TextField
        name="title"
        label={t('form.title')}
        hint={t('form.titleHint')}
      />
      <SuggestedField
        name="teacher"
        label={t('form.teacher')}
        suggestions={[...new Set(staff.map(({name}) => name))]}
      />
      <TextField
        name="address"
        label={t('form.address')}
        hint={t('form.addressHint')}
      />
      <TextField
        name="note"
        multiline
        label={t('form.note')}
        hint={t('form.noteHint')}
      />
    </>
  );
}

export function ClassFields({tribe, fixed, children}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const {values, setFieldValue} = useFormikContext<ClassValues>();
  const rooms = useRead(classDefaultsQuery(tribe.id)).data?.rooms ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const takeAddress = (room: string): void => {
    const addressOf = (name: string): string | undefined =>
      rooms.find(each => roomKey(each.name) === roomKey(name))?.address;
    // An address that came with the last room goes with it.
    const address =
      addressOf(room) ||
      (values.address === addressOf(values.room) ? '' : values.address);
    void setFieldValue('address', address, false);
  };

  return (
    <>
      <DisciplineField
        name="discipline"
        label={t('fields.discipline')}
        suggestions={tribe.disciplines}
      />
      {fixed ? (
        <Banner message={t('form.fixed')} />
      ) : (
        <>
          <DateTimeField name="localDate" mode="date" label={t('form.date')} />
          <DateTimeField
            name="localTime"
            mode="time"
            label={t('fields.localTime')}
          />
        </>
      )}
      {children}
      <FieldPair>
        <TextField
          name="durationMin"
          kind="number"
          label={t('fields.durationMin')}
        />
        <TextField name="capacity" kind="number" label={t('fields.capacity')} />
      </FieldPair>
      <SuggestedField
        name="room"
        label={t('form.room')}
        suggestions={rooms.map(({name}) => name)}
        onChange={takeAddress}
      />
      {showsAll ? (
        <RarerFields tribe={tribe} />
      ) : (
        <ListRow
          title={t('form.more')}
          titleColor="action"
          subtitle={dotted(...RARER.map(field => values[field]))}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
