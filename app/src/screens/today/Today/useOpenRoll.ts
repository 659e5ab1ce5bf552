import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import {useMe} from '../../../hooks/useMe';

/** Opens a class's roll, or for staff who may not see it, the class. */
export function useOpenRoll(): (session: ClassSession) => void {
  const navigation = useNavigation();
  const {tribes} = useMe();
  return ({id: classId, tribeId}) =>
    navigation.navigate(
      tribes.some(
        tribe => tribe.id === tribeId && hasAuthority(tribe, 'attendance'),
      )
        ? 'ClassAttendance'
        : 'Class',
      {classId},
    );
}
