import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../../components/basics/IconDisc';
import {Card} from '../../../../components/layout/Card';
import {ListRow} from '../../../../components/layout/ListRow';
import {Rows} from '../../../../components/layout/Rows';
import {Screen} from '../../../../components/layout/Screen';
import {useMe} from '../../../../hooks/useMe';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {MemberPicker} from '../../../../widgets/members/MemberPicker';
import {PhotoAdmin} from './PhotoAdmin';
import {ReferralRow} from './ReferralRow';
import {RequestsRow} from './RequestsRow';
import {StudentOfMonthRow} from './StudentOfMonthRow';

export function CommunityTab({
  tribe,
  frame,
  readOnly,
}: AdminTabProps): ReactElement {
  const tribeId = tribe.id;
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const me = useMe();
  const [picking, setPicking] = useState(false);

  return (
    <Screen {...frame}>
      <Card>
        <Rows>
          <RequestsRow tribeId={tribeId} />
          {!readOnly && (
            <ListRow
              leading={<IconDisc icon="message-text-outline" />}
              title={t('messages.write')}
              subtitle={t('messages.writeHint')}
              onPress={() => setPicking(true)}
            />
          )}
          <ListRow
            leading={<IconDisc icon="poll" />}
            title={t('polls.title')}
            subtitle={t('polls.hint')}
            onPress={() => navigation.navigate('Polls', {tribeId})}
          />
          <StudentOfMonthRow tribeId={tribeId} readOnly={readOnly} />
          {tribe.role === 'owner' && (
            <ReferralRow tribe={tribe} readOnly={readOnly} />
          )}
        </Rows>
      </Card>
      <PhotoAdmin tribe={tribe} readOnly={readOnly} />
      {picking && (
        <MemberPicker
          tribeId={tribeId}
          title={t('chooseMember')}
          offers={({userId}) => userId !== me.id}
          onPick={({id, label}) =>
            navigation.navigate('Compose', {kind: 'message', id, to: label})
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
