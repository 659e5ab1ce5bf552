import type {Entry} from '@group-fitness/domain/api/progress';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/basics/Icon';
import {IconButton} from '../../components/controls/IconButton';
import {ListRow} from '../../components/layout/ListRow';
import {Rows} from '../../components/layout/Rows';
import {useQueue} from '../../hooks/useQueue';
import {dateLabel, dotted} from '../../utils/format';

interface Props {
  entries: Entry[];
  /** Called before the screen for editing a workout opens. */
  onLeave?: () => void;
}

export function WeekEntries({entries, onLeave}: Props): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const unsent = useQueue('checkIn', 'workout', 'workoutEdit')
    .filter(({state}) => state === 'waiting')
    .map(({payload}) => payload.id);

  return (
    <Rows>
      {entries.map(({id, kind, date, discipline, durationMin}) => (
        <ListRow
          key={id}
          title={discipline}
          subtitle={dotted(
            dateLabel(date),
            durationMin === null
              ? t('week.class')
              : t('week.minutes', {minutes: durationMin}),
            unsent.includes(id) && t('week.unsent'),
          )}
          leading={
            kind === 'class' ? (
              <Icon name="account-group" color="action" />
            ) : (
              <Icon name="run" color="warning" />
            )
          }
          trailing={
            kind === 'workout' && (
              <IconButton
                icon="pencil-outline"
                label={t('week.edit', {discipline, date: dateLabel(date)})}
                onPress={() => {
                  onLeave?.();
                  navigation.navigate('EditWorkout', {id, date});
                }}
              />
            )
          }
        />
      ))}
    </Rows>
  );
}
