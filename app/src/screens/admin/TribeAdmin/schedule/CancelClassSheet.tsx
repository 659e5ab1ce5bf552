import type {
  ClassSession,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {Button} from '../../../../components/controls/Button';
import {ChoiceGroup} from '../../../../components/controls/ChoiceGroup';
import {Banner} from '../../../../components/layout/Banner';
import {Sheet} from '../../../../components/overlays/Sheet';
import {showToast} from '../../../../components/overlays/toast';
import {useWrite} from '../../../../hooks/useWrite';
import {cancelClass} from '../../../../services/schedule.api';
import {useScopes} from './useScopes';

interface Props {
  session: ClassSession;
  onClose: () => void;
}

export function CancelClassSheet({session, onClose}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const scopes = useScopes();
  const [scope, setScope] = useState<SeriesScope>('this');
  const cancel = useWrite(() => cancelClass(session.id, scope), {
    onSuccess() {
      onClose();
      showToast(t(scope === 'this' ? 'cancel.done' : 'cancel.doneFollowing'));
    },
  });
  return (
    <Sheet
      visible
      title={t('cancel.title', {name: session.discipline})}
      subtitle={times.dayAndTime(session.startsAt, session.timezone)}
      onClose={onClose}>
      {session.seriesId && (
        <ChoiceGroup
          label={t('scope.label')}
          options={scopes}
          value={scope}
          onChange={setScope}
        />
      )}
      <Text>{t('cancel.hint')}</Text>
      {session.checkedInCount > 0 && (
        <Banner
          tint="warning"
          message={t('cancel.attended', {count: session.checkedInCount})}
        />
      )}
      <Button
        variant="danger"
        label={t(`cancel.${scope}`)}
        busy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
      <Button variant="text" label={t('cancel.keep')} onPress={onClose} />
    </Sheet>
  );
}
