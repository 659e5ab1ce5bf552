import type {Coinstructor} from '@group-fitness/domain/api/staff';
import type {Permissions} from '@group-fitness/domain/permissions';
import type {Plan} from '@group-fitness/domain/plans';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../../components/basics/Avatar';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {ListRow} from '../../../../components/layout/ListRow';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {useWrite} from '../../../../hooks/useWrite';
import {makeStudent, setPermissions} from '../../../../services/staff.api';
import {takingTurns} from '../../../../utils/turns';
import {FlagSwitches} from './FlagSwitches';

export function CoinstructorCard({
  person: {id, name, permissions},
  plan,
}: {
  plan: Plan;
  person: Coinstructor;
}): ReactElement {
  const {t} = useTranslation('members');
  // Each save carries all five flags, so quick toggles must arrive in order.
  const [inTurn] = useState(takingTurns);
  const save = useWrite((flags: Permissions) =>
    inTurn(() => setPermissions(id, flags)),
  );
  const [unsaved, setUnsaved] = useState<Permissions>();
  const change = (flags: Permissions): void => {
    setUnsaved(flags);
    // Called for the latest save only.
    save.mutate(flags, {onSettled: () => setUnsaved(undefined)});
  };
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
        subtitle={t('staff.mayUse')}
      />
      <FlagSwitches
        plan={plan}
        value={unsaved ?? permissions}
        onChange={change}
      />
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
