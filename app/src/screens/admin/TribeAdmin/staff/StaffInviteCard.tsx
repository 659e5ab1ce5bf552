import type {StaffInvite} from '@group-fitness/domain/api/staff';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {PERMISSIONS} from '@group-fitness/domain/permissions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {Card} from '../../../../components/layout/Card';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {withdrawStaffInvite} from '../../../../services/staff.api';
import {dotted} from '../../../../utils/format';
import {CodePanel} from '../../../../widgets/members/CodePanel';
import {useInvitation} from '../../../../widgets/members/useInvitation';

interface Props {
  tribe: MyTribe;
  invite: StaffInvite;
}

export function StaffInviteCard({
  tribe,
  invite: {id, code, permissions, expiresAt},
}: Props): ReactElement {
  const {t} = useTranslation('members');
  const {send} = useInvitation(code);
  const withdraw = useConfirmedWrite(withdrawStaffInvite, {
    question: {
      title: t('staff.withdrawQuestion'),
      message: t('staff.withdrawHint', {code}),
      confirmLabel: t('staff.withdraw'),
    },
    onSuccess: () => showToast(t('staff.withdrawn')),
  });
  const flags = PERMISSIONS.filter(flag => permissions[flag]).map(flag =>
    t(`staff.flags.${flag}`),
  );

  return (
    <Card
      title={t('staff.invitation')}
      subtitle={
        flags.length > 0
          ? t('staff.grants', {flags: dotted(...flags)})
          : t('staff.noFlags')
      }>
      <CodePanel code={code} />
      <Text variant="caption" centered>
        {t('staff.expires', {
          time: times.dayAndTime(expiresAt, tribe.timezone),
        })}
      </Text>
      <ButtonRow>
        <Button
          variant="dangerText"
          label={t('staff.withdraw')}
          aria-label={t('staff.withdrawCode', {code})}
          busy={withdraw.isPending}
          onPress={() => withdraw.ask(id)}
        />
        <Button
          icon="share-variant"
          label={t('invite.share')}
          aria-label={t('invite.shareCode', {code})}
          onPress={() => send(t('staff.message', {tribe: tribe.name, code}))}
        />
      </ButtonRow>
    </Card>
  );
}
