import type {
  ClassSession,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import {limits} from '@group-fitness/domain/limits';
import {classTimes} from '@group-fitness/domain/schedule';
import {classTitle, wasHeld} from '@group-fitness/domain/timetable';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {Button} from '../../../../components/controls/Button';
import {ChoiceGroup} from '../../../../components/controls/ChoiceGroup';
import {FormSheet} from '../../../../components/form/FormSheet';
import {TextField} from '../../../../components/form/TextField';
import {Banner} from '../../../../components/layout/Banner';
import {showToast} from '../../../../components/overlays/toast';
import {serverNow} from '../../../../core/serverClock';
import {submitWith} from '../../../../hooks/submitWith';
import {cancelClass} from '../../../../services/schedule.api';
import {textRule} from '../../../../utils/fieldRules';
import {scopeChoices} from './scopes';

interface Props {
  session: ClassSession;
  onClose: () => void;
}

const schema = object({reason: textRule(limits.cancelReason)});

export function CancelClassSheet({session, onClose}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const {id, seriesId, startsAt, timezone, checkedInCount} = session;
  const held = wasHeld(classTimes(session), checkedInCount, serverNow());
  const [scope, setScope] = useState<SeriesScope>('this');
  const action = scope === 'this' ? 'this' : held ? 'after' : 'following';

  return (
    <Formik
      initialValues={{reason: ''}}
      validationSchema={schema}
      onSubmit={submitWith(
        ({reason}: {reason: string}) => cancelClass(id, {scope, reason}),
        {
          onSuccess() {
            onClose();
            showToast(t(`cancel.done.${action}`));
          },
        },
      )}>
      <FormSheet
        destructive
        title={t('cancel.title', {name: classTitle(session)})}
        subtitle={times.dayAndTime(startsAt, timezone)}
        submitLabel={t(`cancel.${action}`)}
        footer={
          <Button variant="text" label={t('cancel.keep')} onPress={onClose} />
        }
        onClose={onClose}>
        {seriesId && (
          <ChoiceGroup
            label={t('scope.label')}
            options={scopeChoices()}
            value={scope}
            onChange={setScope}
          />
        )}
        <Text>{t('cancel.hint')}</Text>
        {action === 'after' && <Banner message={t('cancel.held')} />}
        {action === 'this' && checkedInCount > 0 && (
          <Banner
            tint="warning"
            message={t('cancel.attended', {count: checkedInCount})}
          />
        )}
        <TextField name="reason" label={t('cancel.reason')} />
      </FormSheet>
    </Formik>
  );
}
