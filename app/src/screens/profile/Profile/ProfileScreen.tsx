import {personTag} from '@group-fitness/domain/namesakes';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {Screen} from '../../../components/layout/Screen';
import {useMe} from '../../../hooks/useMe';
import {dotted} from '../../../utils/format';
import {MyAvatar} from '../../../widgets/account/MyAvatar';
import {UnconfirmedNotice} from '../../../widgets/account/UnconfirmedNotice';
import {homeFrame} from '../../../widgets/frame/useFrame';
import {TransferOffersCard} from '../../../widgets/leaving/TransferOffersCard';
import {MyTribesCard} from './MyTribesCard';
import {NotificationsCard} from './NotificationsCard';
import {PrivacyCard} from './PrivacyCard';
import {PublicProfileCard} from './PublicProfileCard';
import {SettingsCard} from './SettingsCard';
import {SignOutCard} from './SignOutCard';
import {WeeklyGoalCard} from './WeeklyGoalCard';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const {id, name, email} = useMe();

  return (
    <Screen {...homeFrame}>
      <Card>
        <Rows>
          <ListRow
            leading={<MyAvatar size={64} />}
            title={name}
            subtitle={dotted(email, personTag(id))}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Rows>
        <UnconfirmedNotice />
      </Card>
      <TransferOffersCard />
      <WeeklyGoalCard />
      <MyTribesCard />
      <PublicProfileCard />
      <NotificationsCard />
      <PrivacyCard />
      <SettingsCard />
      <SignOutCard />
    </Screen>
  );
}
