import type {Roll} from '@group-fitness/domain/api/attendance';
import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {localDate} from '@group-fitness/domain/time';
import {classTitle} from '@group-fitness/domain/timetable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Stack} from '../../components/basics/Stack';
import {times} from '../../components/basics/times';
import {IconButton} from '../../components/controls/IconButton';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {useConnection} from '../../core/connection';
import {dayLabel, dotted} from '../../utils/format';
import {dateOf} from '../classes/agenda';
import {RefusedChanges} from './RefusedChanges';

interface Props {
  session: ClassSession;
  reactions: Roll['reactions'];

  now: number;
  onChoose?: () => void;
}

/** The class, whether the list is live, how it felt, and changes that the server turned down. */
export function RollHeader({
  session,
  reactions,
  now,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation('attendance');
  const {t: todayText} = useTranslation('today');
  const live = useConnection(connection => connection.live);

  const {startsAt, timezone, room} = session;
  const felt = reactions.filter(({count}) => count > 0);

  return (
    <>
      <SectionTitle
        title={dotted(classTitle(session), times.time(startsAt, timezone))}
        subtitle={dotted(
          dayLabel(dateOf(session), localDate(now, timezone)),
          room,
          session.cancelledAt !== null && t('cancelled'),
        )}
        action={
          <Stack row centered gap="xs">
            <View>
              <Badge
                label={t(live ? 'live' : 'notLive')}
                tint={live ? 'success' : 'neutral'}
                icon={live ? 'circle-medium' : undefined}
              />
            </View>
            {onChoose && (
              <IconButton
                filled
                icon="calendar-search"
                label={t('choose.title')}
                onPress={onChoose}
              />
            )}
          </Stack>
        }
      />
      {felt.length > 0 && (
        <Stack row gap="xs" role="group" aria-label={t('reactions')}>
          {felt.map(({emoji, count}) => (
            <View
              key={emoji}
              accessible
              role="img"
              aria-label={t('reactionCount', {
                name: todayText(`reactions.${emoji}`),
                count,
              })}>
              <Badge label={`${emoji} ${count}`} tint="neutral" />
            </View>
          ))}
        </Stack>
      )}
      <RefusedChanges classId={session.id} />
    </>
  );
}
