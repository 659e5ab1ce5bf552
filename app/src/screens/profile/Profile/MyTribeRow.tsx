import type {MyTribe} from '@group-fitness/domain/api/tribes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/basics/Avatar';
import {Button} from '../../../components/controls/Button';
import {ListRow} from '../../../components/layout/ListRow';
import {showToast} from '../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {endMembership} from '../../../services/tribes.api';
import {AdminButton} from '../../../widgets/admin/AdminButton';

export function MyTribeRow({tribe}: {tribe: MyTribe}): ReactElement {
  const {name, role, membershipId} = tribe;
  const {t} = useTranslation('tribes');
  const end = useConfirmedWrite(endMembership, {
    question: {
      title: t('mine.leaveQuestion', {name}),
      message: t('mine.leaveHint'),
      confirmLabel: t('mine.leave'),
    },
    onSuccess: () => showToast(t('mine.left', {name})),
  });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(`roles.${role}`)}
      trailing={
        role === 'owner' ? (
          <AdminButton tribe={tribe} />
        ) : (
          <Button
            size="small"
            variant="dangerText"
            label={t('mine.leave')}
            aria-label={t('mine.leaveTribe', {name})}
            busy={end.isPending}
            onPress={() => end.ask(membershipId)}
          />
        )
      }
    />
  );
}
