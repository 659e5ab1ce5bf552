import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {personTag} from '@group-fitness/domain/namesakes';
import {localDate} from '@group-fitness/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {FigurePair} from '../../../components/charts/FigurePair';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import type {Reply} from '../../../services/http';
import {endMembership} from '../../../services/tribes.api';
import {dateLabel} from '../../../utils/format';
import {mayWriteIn} from '../../../widgets/admin/adminTabs';
import {MemberRow} from '../../../widgets/members/MemberRow';

interface Props {
  tribe: MyTribe;
  member: Reply<'GET /memberships/:id'>;
}

export function RecordCard({tribe, member}: Props): ReactElement {
  const {t} = useTranslation('members');
  const navigation = useNavigation();
  const {id, name, role, status, joinedAt} = member;
  const removable =
    status === 'active' &&
    (role === 'student' || (role === 'coinstructor' && tribe.role === 'owner'));
  const mayWrite =
    status === 'active' &&
    id !== tribe.membershipId &&
    mayWriteIn(tribe, 'community');
  const remove = useConfirmedWrite(endMembership, {
    question: {
      title: t('record.removeQuestion', {name}),
      message: t('record.removeHint'),
      confirmLabel: t('record.removeConfirm'),
    },
    onSuccess() {
      showToast(t('record.removed', {name}));
      navigation.goBack();
    },
  });

  return (
    <Card>
      <MemberRow
        member={member}
        zone={tribe.timezone}
        tag={personTag(member.userId)}
      />
      <FigurePair
        left={{label: t('record.noShows'), value: member.noShows}}
        right={{label: t('record.classes'), value: member.classesAttended}}
      />
      {joinedAt && (
        <Text variant="caption" centered>
          {t('record.joined', {
            date: dateLabel(
              localDate(Date.parse(joinedAt), tribe.timezone),
              'date',
            ),
          })}
        </Text>
      )}
      {mayWrite && (
        <Button
          icon="message-text-outline"
          label={t('record.message')}
          onPress={() =>
            navigation.navigate('Compose', {kind: 'message', id, to: name})
          }
        />
      )}
      {removable && (
        <Button
          variant="dangerText"
          label={t('record.remove')}
          busy={remove.isPending}
          onPress={() => remove.ask(id)}
        />
      )}
    </Card>
  );
}
