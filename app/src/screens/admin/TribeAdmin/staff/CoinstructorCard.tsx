import type {Coinstructor} from '@group-fitness/domain/api/staff';
import type {Plan} from '@group-fitness/domain/plans';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../../components/basics/Avatar';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {ListRow} from '../../../../components/layout/ListRow';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {changePermissions, makeStudent} from '../../../../services/staff.api';
import {dotted} from '../../../../utils/format';
import {SavedSwitch} from '../../../../widgets/frame/SavedSwitch';
import {FlagSwitches} from './FlagSwitches';

export function CoinstructorCard({
  person: {id, name, permissions},
  plan,
  tag,
}: {
  plan: Plan;
  tag?: string;
  person: Coinstructor;
}): ReactElement {
  const {t} = useTranslation('members');
  const demote = useConfirmedWrite(makeStudent, {
    question: {
      title: t('staff.demoteQuestion', {name}),
      message: t('staff.demoteHint'),
      confirmLabel: t('staff.demote'),
    },
    onSuccess: () => showToast(t('staff.demoted', {name})),
  });

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={dotted(tag, t('staff.mayUse'))}
      />
      <FlagSwitches plan={plan}>
        {(flag, words) => (
          <SavedSwitch
            {...words}
            value={permissions[flag]}
            save={granted => changePermissions(id, {[flag]: granted})}
          />
        )}
      </FlagSwitches>
      <Button
        variant="dangerText"
        label={t('staff.demote')}
        aria-label={t('staff.demotePerson', {name})}
        busy={demote.isPending}
        onPress={() => demote.ask(id)}
      />
    </Card>
  );
}
