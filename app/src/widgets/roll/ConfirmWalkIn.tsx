import type {Attendee} from '@group-fitness/domain/api/attendance';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/layout/ListRow';
import {showToast} from '../../components/overlays/toast';
import {useWrite} from '../../hooks/useWrite';
import {confirmWalkIn} from '../../services/attendance.api';

interface Props {
  classId: string;
  person: Attendee;
}

/** For a walk-in whose tap arrived after the window. */
export function ConfirmWalkIn({
  classId,
  person: {userId, name},
}: Props): ReactElement {
  const {t} = useTranslation('attendance');
  const vouch = useWrite(() => confirmWalkIn(classId, userId), {
    onSuccess: () => showToast(t('confirmed', {name})),
  });

  return (
    <ListRow
      title={t('unconfirmed')}
      titleColor="warning"
      subtitle={t('unconfirmedHint')}
      trailing={
        <Button
          size="small"
          variant="outline"
          label={t('confirm')}
          aria-label={t('confirmName', {name})}
          busy={vouch.isPending}
          onPress={() => vouch.mutate()}
        />
      }
    />
  );
}
