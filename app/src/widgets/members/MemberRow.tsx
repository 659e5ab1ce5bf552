import type {Member} from '@group-fitness/domain/api/members';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/basics/Avatar';
import {Badge} from '../../components/basics/Badge';
import {ListRow} from '../../components/layout/ListRow';
import {dotted} from '../../utils/format';
import {lastClassText} from './daysAgo';

interface Props {
  member: Member;
  zone: string;
  tag?: string;
  onPress?: () => void;
}

export function MemberRow({
  member: {name, role, lastAttendedAt, atRisk},
  zone,
  tag,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation(['members', 'tribes']);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={dotted(
        tag,
        role !== 'student' && t(`tribes:roles.${role}`),
        (role === 'student' || !!lastAttendedAt) &&
          lastClassText(lastAttendedAt, zone),
      )}
      trailing={
        atRisk && <Badge tint="warning" label={t('list.filters.atRisk')} />
      }
      onPress={onPress}
    />
  );
}
