import type {
  NavigationHelpers,
  ParamListBase,
  TabNavigationState,
} from '@react-navigation/native';

export {createBottomTabNavigator as createTabNavigator} from '@react-navigation/bottom-tabs';

/** What the phone's navigator and the browser's both give their bar. */
export interface TabBarProps {
  state: TabNavigationState<ParamListBase>;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
}
