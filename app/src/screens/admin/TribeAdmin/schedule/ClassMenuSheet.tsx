import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {classTitle} from '@group-fitness/domain/timetable';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../components/basics/Badge';
import type {IconName} from '../../../../components/basics/Icon';
import {times} from '../../../../components/basics/times';
import {Button, type ButtonProps} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {Sheet} from '../../../../components/overlays/Sheet';
import {dateLabel, dotted} from '../../../../utils/format';
import {dateOf} from '../../../../widgets/classes/agenda';
import {ClassTexts} from '../../../../widgets/classes/ClassTexts';
import {countsText} from '../../../../widgets/classes/staffWords';

export type ClassTask = 'edit' | 'copy' | 'cancel' | 'restore' | 'delete';

interface Props {
  tribe: MyTribe;
  session: ClassSession;
  onChoose: (task: ClassTask) => void;
  onClose: () => void;
}

/** A class, and all that staff can do with it. */
export function ClassMenuSheet({
  tribe,
  session,
  onChoose,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const navigation = useNavigation();
  const {
    id: classId,
    startsAt,
    durationMin,
    timezone,
    room,
    seriesId,
  } = session;
  const cancelled = session.cancelledAt !== null;
  const isUsed =
    session.bookedCount + session.waitingCount + session.checkedInCount > 0;
  const choice = (
    task: ClassTask,
    icon: IconName,
    variant: ButtonProps['variant'] = 'outline',
  ): ReactElement => (
    <Button
      variant={variant}
      icon={icon}
      label={t(`menu.${task}`)}
      onPress={() => onChoose(task)}
    />
  );

  return (
    <Sheet
      visible
      title={classTitle(session)}
      subtitle={dotted(
        dateLabel(dateOf(session)),
        times.range(startsAt, durationMin, timezone),
        room,
        seriesId && t('weekly'),
      )}
      onClose={onClose}>
      <Badge
        tint={cancelled ? 'danger' : 'info'}
        label={dotted(cancelled && t('cancelled'), countsText(session))}
      />
      <ClassTexts session={session} />
      {cancelled && choice('restore', 'calendar-refresh-outline', 'primary')}
      {hasAuthority(tribe, 'attendance') && (
        <Button
          variant={cancelled ? 'outline' : 'primary'}
          icon="account-check-outline"
          label={t('menu.roll')}
          onPress={() => {
            onClose();
            navigation.navigate('ClassAttendance', {classId});
          }}
        />
      )}
      <ButtonRow>
        {!cancelled && choice('edit', 'pencil-outline')}
        {!tribe.frozen && choice('copy', 'content-copy')}
      </ButtonRow>
      <ButtonRow>
        {!cancelled &&
          choice('cancel', 'calendar-remove-outline', 'dangerText')}
        {!isUsed && choice('delete', 'trash-can-outline', 'dangerText')}
      </ButtonRow>
    </Sheet>
  );
}
