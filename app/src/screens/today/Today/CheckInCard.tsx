import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {checkInWindow} from '@group-fitness/domain/checkIn';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {classTimes} from '@group-fitness/domain/schedule';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {times} from '../../../components/basics/times';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {useTribe} from '../../../hooks/useMe';
import {useQueue} from '../../../hooks/useQueue';
import {followWrite} from '../../../hooks/writeOutcome';
import {checkIn, myCheckIn} from '../../../services/checkIns';
import {AfterCheckIn} from './AfterCheckIn';
import {ClassHeading} from './ClassHeading';

interface Props {
  session: ClassSession;
  now: number;
  tribeName?: string;
  /** Other classes have a card too, so the button names its own. */
  oneOfSeveral: boolean;
  /** I booked the one above and not this, so the big button is that one's. */
  minor: boolean;
  underRing?: boolean;
}

export const CheckInCard = memo(function CheckInCard({
  session,
  now,
  tribeName,
  oneOfSeveral,
  minor,
  underRing,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const tribe = useTribe(session.tribeId);
  const mine = myCheckIn(
    session,
    useQueue('checkIn', 'undoCheckIn', 'reaction'),
  );
  const {id, discipline, timezone} = session;
  const {opensAt, closesAt} = checkInWindow(classTimes(session));
  const open = now >= opensAt;

  const label = (): string => {
    if (!open) return t('opensAt', {time: times.clock(opensAt, timezone)});
    if (mine) return t(mine.waiting ? 'saved' : 'checkedIn');
    return oneOfSeveral ? t('checkInTo', {discipline}) : t('checkIn');
  };

  const icon = (): IconName | undefined => {
    if (mine) return open && !mine.waiting ? 'check-circle' : undefined;
    return open && !oneOfSeveral ? 'check-bold' : undefined;
  };

  return (
    <Card underRing={underRing}>
      <ClassHeading
        session={session}
        now={now}
        open={open}
        tribeName={tribeName}
      />
      <Button
        size={minor ? 'regular' : 'large'}
        variant={mine || minor ? 'outline' : 'primary'}
        icon={icon()}
        label={label()}
        disabled={!open}
        onPress={() => followWrite(checkIn(session))}
      />
      {open && mine && <AfterCheckIn session={session} mine={mine} />}
      {open && !mine && (
        <Text variant="caption" centered>
          {t('openUntil', {time: times.time(closesAt, timezone)})}
        </Text>
      )}
      {open && tribe && hasAuthority(tribe, 'attendance') && (
        <Button
          variant="text"
          icon="account-check-outline"
          label={t('seeWhoCame')}
          onPress={() => navigation.navigate('ClassAttendance', {classId: id})}
        />
      )}
    </Card>
  );
});
