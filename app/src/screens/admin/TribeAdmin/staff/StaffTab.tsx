import {namesakeTags} from '@group-fitness/domain/namesakes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {Loaded} from '../../../../components/layout/Loaded';
import {Screen} from '../../../../components/layout/Screen';
import {useRead} from '../../../../hooks/useRead';
import {staffQuery} from '../../../../services/staff.api';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {CoinstructorCard} from './CoinstructorCard';
import {InviteStaffSheet} from './InviteStaffSheet';
import {StaffInviteCard} from './StaffInviteCard';

export function StaffTab({tribe, frame}: AdminTabProps): ReactElement {
  const {t} = useTranslation('members');
  const query = useRead(staffQuery(tribe.id));
  const [inviting, setInviting] = useState(false);

  return (
    <Screen {...frame}>
      <Loaded card query={query}>
        {({items, invites}) => (
          <>
            <Card title={t('staff.title')}>
              {items.length + invites.length === 0 && (
                <EmptyState
                  icon="account-multiple-plus-outline"
                  title={t('staff.empty')}
                  message={t('staff.emptyHint')}
                />
              )}
              <Button
                icon="plus"
                label={t('staff.invite')}
                disabled={tribe.frozen}
                onPress={() => setInviting(true)}
              />
            </Card>
            {invites.map(invite => (
              <StaffInviteCard key={invite.id} tribe={tribe} invite={invite} />
            ))}
            {items.map(person => (
              <CoinstructorCard
                key={person.id}
                person={person}
                tag={namesakeTags(items).get(person.userId)}
                plan={tribe.plan}
              />
            ))}
          </>
        )}
      </Loaded>
      {inviting && (
        <InviteStaffSheet tribe={tribe} onClose={() => setInviting(false)} />
      )}
    </Screen>
  );
}
