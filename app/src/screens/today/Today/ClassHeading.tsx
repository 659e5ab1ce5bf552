import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {classTimes, endOf} from '@group-fitness/domain/schedule';
import {localDate} from '@group-fitness/domain/time';
import {classTitle} from '@group-fitness/domain/timetable';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {times} from '../../../components/basics/times';
import {dayLabel, dotted} from '../../../utils/format';
import {dateOf} from '../../../widgets/classes/agenda';

interface Props {
  session: ClassSession;
  now: number;
  /** Its check-in window has opened. */
  open: boolean;
  tribeName?: string;
}

/** The top of the check-in card, which a tap leaves as it is. */
export const ClassHeading = memo(function ClassHeading({
  session,
  now,
  open,
  tribeName,
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const {teacher, startsAt, durationMin, timezone, room, checkedInCount} =
    session;
  const stage = !open
    ? 'before'
    : now < endOf(classTimes(session))
      ? 'during'
      : 'after';

  return (
    <Stack centered gap="xs">
      <View>
        <Badge
          label={t(`stage.${stage}`)}
          tint={stage === 'during' ? 'success' : 'info'}
        />
      </View>
      <Text variant="title" role="heading" centered>
        {classTitle(session)}
      </Text>
      <Text variant="caption" centered>
        {dotted(
          tribeName,
          !open && dayLabel(dateOf(session), localDate(now, timezone)),
          times.range(startsAt, durationMin, timezone),
          room,
          teacher,
          open && t('checkedInCount', {count: checkedInCount}),
        )}
      </Text>
    </Stack>
  );
});
