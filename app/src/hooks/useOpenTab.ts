import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

export type HomeTab = 'Today' | 'Progress' | 'Tribe' | 'Profile';

/** Closes whatever lies over Home, and shows one of its tabs. */
export function useOpenTab(): (tab: HomeTab) => void {
  const navigation = useNavigation();
  return useCallback(
    screen => navigation.navigate('Home', {screen}, {pop: true}),
    [navigation],
  );
}
