import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../../components/basics/Badge';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {useIsCramped} from '../../../../components/basics/useIsCramped';
import {Touchable} from '../../../../components/controls/Touchable';
import {themedStyles} from '../../../../utils/colors';
import {dateLabel, dotted} from '../../../../utils/format';
import {radius, space} from '../../../../utils/sizes';

interface Props {
  date: string;
  isToday: boolean;
  isClosed: boolean;
  classes: ClassSession[];
  wide: boolean;
  onOpen: (session: ClassSession) => void;
}

function ClassBlock({
  session,
  wide,
  onOpen,
}: {session: ClassSession} & Pick<Props, 'wide' | 'onOpen'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('schedule');
  const {
    startsAt,
    timezone,
    room,
    teacher,
    bookedCount: booked,
    capacity,
  } = session;
  const cancelled = session.cancelledAt !== null;
  const name = classTitle(session);
  return (
    <Touchable
      onPress={() => onOpen(session)}
      style={[styles.block, cancelled && styles.cancelled]}>
      <Text variant="tag" color={cancelled ? 'muted' : 'text'}>
        <Text variant="tag" color={cancelled ? 'muted' : 'action'}>
          {times.clock(startsAt, timezone)}
        </Text>
        {`${wide ? '\n' : ' '}${name}`}
      </Text>
      <Text variant="caption" color={cancelled ? 'danger' : 'muted'}>
        {cancelled
          ? t('cancelled')
          : dotted(t('week.places', {booked, capacity}), room, wide && teacher)}
      </Text>
    </Touchable>
  );
}

export function WeekDay({
  date,
  isToday,
  isClosed,
  classes,
  wide,
  onOpen,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('schedule');
  const cramped = useIsCramped();
  const ink = isToday ? 'inverse' : 'text';
  return (
    <View
      role="group"
      aria-label={dateLabel(date, 'fullDate')}
      style={wide ? styles.column : [styles.row, cramped && styles.stacked]}>
      <View style={[styles.day, isToday && styles.today]}>
        <Text variant="label" color={ink} maxFontSizeMultiplier={1.5}>
          {dateLabel(date, 'weekday')}
        </Text>
        <Text variant="caption" color={ink} maxFontSizeMultiplier={1.5}>
          {dateLabel(date, 'dayOfMonth')}
        </Text>
      </View>
      <View style={wide ? styles.down : styles.across}>
        {isClosed && (
          <Badge tint="warning" icon="beach" label={t('dates.closed')} />
        )}
        {classes.map(session => (
          <ClassBlock
            key={session.id}
            session={session}
            wide={wide}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  column: {flex: 1, minWidth: 0, minHeight: 320, gap: space.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  day: {
    minWidth: 60,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  today: {backgroundColor: colors.action},
  down: {gap: 6},
  across: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
  },
  block: {
    maxWidth: '100%',
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.actionSoft,
  },
  cancelled: {backgroundColor: colors.tile},
}));
