import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {limits} from '@group-fitness/domain/limits';
import {toIso} from '@group-fitness/domain/time';
import {Formik} from 'formik';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {ChoiceGroup} from '../../components/controls/ChoiceGroup';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useFormField} from '../../components/form/useFormField';
import {showToast} from '../../components/overlays/toast';
import {serverNow} from '../../core/serverClock';
import {newId} from '../../device/newId';
import {submitWith} from '../../hooks/submitWith';
import type {RollChange} from '../../services/queue/attendanceKinds';
import {enqueue} from '../../services/queue/queue';
import {textRule} from '../../utils/fieldRules';

export type Intent = Pick<RollChange, 'userId' | 'name' | 'action'> & {
  /** The name, with the tag of a namesake. */
  label: string;
};

const schema = object({reason: textRule(limits.reason)});

function UsualReasons({reasons}: {reasons: string[]}): ReactElement {
  const {t} = useTranslation('attendance');
  const {value, setValue} = useFormField<string>('reason');
  return (
    <ChoiceGroup
      label={t('usualReasons')}
      options={reasons.map(label => ({label, value: label}))}
      value={value}
      onChange={setValue}
    />
  );
}

/** Asks why. The usual reason is filled in, so that a roll call takes two taps a person. */
export const ChangeSheet = memo(function ChangeSheet({
  session: {id: classId, discipline, startsAt, timezone},
  intent: {label, ...intent},
  onClose,
}: {
  session: ClassSession;
  intent: Intent;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('attendance');
  const {action} = intent;
  const named = {name: label};
  const usual: string = t(`${action}.usual`);
  const save = submitWith(
    ({reason}: {reason: string}) =>
      enqueue('rollChange', {
        ...intent,
        id: newId(),
        classId,
        reason,
        at: toIso(serverNow()),
        class: {discipline, startsAt, timezone},
      }),
    {
      onSuccess() {
        onClose();
        showToast(t(`${action}.done`, named));
      },
    },
  );

  return (
    <Formik
      initialValues={{reason: usual}}
      validationSchema={schema}
      onSubmit={save}>
      <FormSheet
        instant
        destructive={action === 'remove'}
        title={t(`${action}.title`, named)}
        submitLabel={t(`${action}.submit`)}
        onClose={onClose}>
        <UsualReasons reasons={[usual, t(`${action}.other`)]} />
        <TextField name="reason" label={t('reason')} submits />
      </FormSheet>
    </Formik>
  );
});
