import type {Member} from '@group-fitness/domain/api/members';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {IconButton} from '../../../../components/controls/IconButton';
import {ListRow} from '../../../../components/layout/ListRow';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {useWrite} from '../../../../hooks/useWrite';
import {approveMember, rejectMember} from '../../../../services/members.api';
import {dotted} from '../../../../utils/format';
import {daysAgo} from '../../../../widgets/members/daysAgo';

interface Props {
  member: Member;
  tribe: MyTribe;
  tag?: string;
}

export function PendingRow({
  member: {id, name, requestedAt},
  tribe,
  tag,
}: Props): ReactElement {
  const {t} = useTranslation('members');
  const approve = useWrite(approveMember, {
    onSuccess: () => showToast(t('pending.approved', {name})),
  });
  const reject = useConfirmedWrite(rejectMember, {
    question: {
      title: t('pending.rejectQuestion', {name}),
      message: t('pending.rejectHint'),
      confirmLabel: t('pending.reject'),
    },
    onSuccess: () => showToast(t('pending.rejected', {name})),
  });

  return (
    <ListRow
      title={name}
      subtitle={dotted(
        tag,
        t('pending.asked', {when: daysAgo(requestedAt, tribe.timezone)}),
      )}
      trailing={
        <>
          <IconButton
            icon="close"
            color="danger"
            label={t('pending.rejectPerson', {name})}
            disabled={approve.isPending || reject.isPending}
            onPress={() => reject.ask(id)}
          />
          <Button
            size="small"
            label={t('pending.approve')}
            aria-label={t('pending.approvePerson', {name})}
            disabled={tribe.frozen}
            busy={approve.isPending}
            onPress={() => approve.mutate(id)}
          />
        </>
      }
    />
  );
}
