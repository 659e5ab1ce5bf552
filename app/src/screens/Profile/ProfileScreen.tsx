import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Rows} from '../../components/Rows';
import {Screen} from '../../components/Screen';
import {useMe} from '../../hooks/useMe';
import {UnconfirmedNotice} from '../ConfirmEmail/UnconfirmedNotice';
import {MyAvatar} from '../EditProfile/MyAvatar';
import {homeFrame} from '../frame/useFrame';
import {TransferOffersCard} from '../Leaving/TransferOffersCard';
import {NotificationsCard} from '../Progress/NotificationsCard';
import {WeeklyGoalCard} from '../Progress/WeeklyGoalCard';
import {PublicProfileCard} from '../PublicProfile/PublicProfileCard';
import {MyTribesCard} from './MyTribesCard';
import {PrivacyCard} from './PrivacyCard';
import {SettingsCard} from './SettingsCard';
import {SignOutCard} from './SignOutCard';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const {name, email} = useMe();

  return (
    <Screen {...homeFrame}>
      <Card>
        <Rows>
          <ListRow
            leading={<MyAvatar size={64} />}
            title={name}
            subtitle={email}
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
