import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {localDate} from '@group-fitness/domain/time';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../../components/form/FormSheet';
import {SwitchField} from '../../../../components/form/SwitchField';
import {showToast} from '../../../../components/overlays/toast';
import {serverNow} from '../../../../core/serverClock';
import {submitWith} from '../../../../hooks/submitWith';
import {useOnce} from '../../../../hooks/useOnce';
import {addClass} from '../../../../services/schedule.api';
import {zonePlace} from '../../../../utils/format';
import {ClassFields} from './ClassFields';
import {detailsOf, newClassSchema} from './classForm';

interface Props {
  tribe: MyTribe;
  date: string;
  /** A class that the form starts from. */
  like: ClassSession | undefined;
  onSaved: (session: ClassSession) => void;
  onClose: () => void;
}

export function AddClassSheet({
  tribe,
  date,
  like,
  onSaved,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const once = useOnce();
  const [initial] = useState({
    discipline: like?.discipline ?? tribe.disciplines[0] ?? '',
    date,
    time: '',
    durationMin: String(like?.durationMin ?? 60),
    capacity: String(like?.capacity ?? 20),
    room: like?.room ?? '',
    repeatWeekly: false,
  });
  return (
    <Formik
      initialValues={initial}
      validationSchema={newClassSchema(localDate(serverNow(), tribe.timezone))}
      onSubmit={submitWith(
        values =>
          once(id =>
            addClass(tribe.id, id, {
              ...detailsOf(values),
              repeatWeekly: values.repeatWeekly,
            }),
          ),
        {
          fieldOf: {localStart: 'date'},
          onSuccess(session) {
            onSaved(session);
            showToast(t('form.added'));
          },
        },
      )}>
      <FormSheet
        title={t('add')}
        subtitle={t('form.zone', {place: zonePlace(tribe.timezone)})}
        submitLabel={t('form.submit')}
        onClose={onClose}>
        <ClassFields disciplines={tribe.disciplines} />
        <SwitchField
          name="repeatWeekly"
          label={t('form.repeat')}
          hint={t('form.repeatHint')}
        />
      </FormSheet>
    </Formik>
  );
}
