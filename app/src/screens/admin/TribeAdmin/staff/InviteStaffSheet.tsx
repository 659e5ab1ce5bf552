import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {STAFF_INVITE_DAYS} from '@group-fitness/domain/limits';
import {permissionsWhere} from '@group-fitness/domain/permissions';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {SwitchRow} from '../../../../components/controls/SwitchRow';
import {Sheet} from '../../../../components/overlays/Sheet';
import {useOnce} from '../../../../hooks/useOnce';
import {useWrite} from '../../../../hooks/useWrite';
import {inviteStaff} from '../../../../services/staff.api';
import {FlagSwitches} from './FlagSwitches';

interface Props {
  tribe: MyTribe;
  onClose: () => void;
}

export function InviteStaffSheet({tribe, onClose}: Props): ReactElement {
  const {t} = useTranslation('members');
  const [permissions, setPermissions] = useState(() =>
    permissionsWhere(flag => flag === 'attendance'),
  );
  const once = useOnce();
  const invite = useWrite(
    () => once(id => inviteStaff(tribe.id, id, permissions)),
    {
      onSuccess: onClose,
    },
  );
  return (
    <Sheet
      visible
      title={t('staff.invite')}
      subtitle={t('staff.inviteHint', {days: STAFF_INVITE_DAYS})}
      onClose={onClose}>
      <FlagSwitches plan={tribe.plan}>
        {(flag, words) => (
          <SwitchRow
            {...words}
            value={permissions[flag]}
            onChange={granted =>
              setPermissions({...permissions, [flag]: granted})
            }
          />
        )}
      </FlagSwitches>
      <Button
        label={t('staff.create')}
        busy={invite.isPending}
        onPress={() => invite.mutate()}
      />
    </Sheet>
  );
}
