import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFrame} from '../../../widgets/frame/useFrame';
import {ClassRoll} from '../../../widgets/roll/ClassRoll';

export function ClassAttendanceScreen({
  route: {
    params: {classId},
  },
}: StaticScreenProps<{classId: string}>): ReactElement {
  const {t} = useTranslation('attendance');
  return (
    <ClassRoll key={classId} classId={classId} frame={useFrame(t('title'))} />
  );
}
