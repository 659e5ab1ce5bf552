import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {checkInWindow} from '@group-fitness/domain/checkIn';
import {classTimes} from '@group-fitness/domain/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {times} from '../../../components/basics/times';
import {Button} from '../../../components/controls/Button';
import {useQueue} from '../../../hooks/useQueue';
import {followWrite} from '../../../hooks/writeOutcome';
import {checkIn, myCheckIn} from '../../../services/checkIns';
import {AfterCheckIn} from './AfterCheckIn';

export interface CheckInButtonProps {
  session: ClassSession;
  now: number;
  /** Other classes have a button too, so this one names its own. */
  oneOfSeveral: boolean;
  /** The big button is another's. */
  minor: boolean;
}

/** The button, and what follows a tap. */
export function CheckInButton({
  session,
  now,
  oneOfSeveral,
  minor,
}: CheckInButtonProps): ReactElement {
  const {t} = useTranslation('today');
  const mine = myCheckIn(
    session,
    useQueue('checkIn', 'undoCheckIn', 'reaction'),
  );
  const {discipline, timezone} = session;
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
    <>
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
    </>
  );
}
