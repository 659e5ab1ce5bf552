import type {
  ClassSession,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {Button} from '../../../../components/controls/Button';
import {ChoiceGroup} from '../../../../components/controls/ChoiceGroup';
import {Sheet} from '../../../../components/overlays/Sheet';
import {showToast} from '../../../../components/overlays/toast';
import {useWrite} from '../../../../hooks/useWrite';
import {deleteClass, restoreClass} from '../../../../services/schedule.api';
import {scopeChoices} from './scopes';

const WRITES = {restore: restoreClass, delete: deleteClass};

interface Props {
  action: keyof typeof WRITES;
  session: ClassSession;
  onClose: () => void;
}

export function RestoreOrDeleteSheet({
  action,
  session,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const [scope, setScope] = useState<SeriesScope>('this');
  const write = useWrite<unknown>(() => WRITES[action](session.id, scope), {
    onSuccess() {
      onClose();
      showToast(t(`${action}.done`));
    },
  });

  return (
    <Sheet
      visible
      title={t(`${action}.title`, {name: classTitle(session)})}
      subtitle={times.dayAndTime(session.startsAt, session.timezone)}
      onClose={onClose}>
      {session.seriesId && (
        <ChoiceGroup
          label={t('scope.label')}
          options={scopeChoices()}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text>{t(`${action}.hint`)}</Text>
      <Button
        variant={action === 'delete' ? 'danger' : 'primary'}
        label={t(`${action}.${scope}`)}
        busy={write.isPending}
        onPress={() => write.mutate()}
      />
    </Sheet>
  );
}
