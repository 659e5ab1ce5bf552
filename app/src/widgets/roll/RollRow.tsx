import type {Absentee, Attendee} from '@group-fitness/domain/api/attendance';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/basics/Avatar';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {times} from '../../components/basics/times';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {ListRow} from '../../components/layout/ListRow';
import {dotted} from '../../utils/format';
import {lastClassText} from '../members/daysAgo';
import type {Intent} from './ChangeSheet';

// Rows take plain values, so that a change to one person redraws one row.
interface Props {
  zone: string;
  tag?: string;
  /** Absent when the list cannot be changed by hand. */
  onChange?: (intent: Intent) => void;
}

export const PresentRow = memo(function PresentRow({
  unsent,
  addedLater,
  zone,
  tag,
  onChange,
  ...person
}: Props & Attendee & {unsent: boolean; addedLater: boolean}): ReactElement {
  const {t} = useTranslation('attendance');
  const {userId, name, milestone, backAfterDays} = person;
  const label = dotted(name, tag);
  const facts = dotted(
    !addedLater && times.clock(person.at, zone),
    person.isStaff && t('marks.staff'),
    person.walkIn && t('marks.walkIn'),
    unsent
      ? t('marks.unsent')
      : person.source === 'manual' && t('marks.manual'),
    person.syncedLate && t('marks.syncedLate'),
    person.prefersNoPhotos && t('marks.noPhotos'),
  );
  const greeting = dotted(
    person.firstClass && t('marks.firstClass'),
    milestone !== null && t('marks.milestone', {nth: milestone}),
    backAfterDays !== null &&
      t('marks.back', {weeks: Math.floor(backAfterDays / 7)}),
  );

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={label}
      subtitle={
        greeting ? (
          <>
            {facts} ·{' '}
            <Text variant="tag" color="warning">
              {greeting}
            </Text>
          </>
        ) : (
          facts
        )
      }
      trailing={
        <>
          <Icon
            name={unsent ? 'clock-outline' : 'check-circle'}
            size={26}
            color="success"
          />
          {onChange && (
            <IconButton
              icon="account-remove-outline"
              color="muted"
              label={t('remove.title', {name: label})}
              onPress={() => onChange({userId, name, label, action: 'remove'})}
            />
          )}
        </>
      }
    />
  );
});

export const AbsentRow = memo(function AbsentRow({
  userId,
  name,
  lastAttendedAt,
  prefersNoPhotos,
  zone,
  tag,
  onChange,
}: Props &
  Pick<Absentee, 'userId' | 'name'> &
  Partial<Absentee>): ReactElement {
  const {t} = useTranslation('attendance');
  const label = dotted(name, tag);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={label}
      subtitle={dotted(
        lastAttendedAt !== undefined && lastClassText(lastAttendedAt, zone),
        prefersNoPhotos && t('marks.noPhotos'),
      )}
      trailing={
        onChange && (
          <Button
            size="small"
            variant="outline"
            label={t('add.button')}
            aria-label={t('add.title', {name: label})}
            onPress={() => onChange({userId, name, label, action: 'add'})}
          />
        )
      }
    />
  );
});
