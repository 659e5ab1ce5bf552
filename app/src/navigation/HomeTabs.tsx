import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabBar} from '../components/layout/TabBar';
import type {HomeTab} from '../hooks/useOpenTab';
import {ErrorBoundary} from '../widgets/frame/ErrorBoundary';
import {homeTabs} from './routes';
import {createTabNavigator, type TabBarProps} from './tabNavigator';

const TABS = [
  {key: 'Today', icon: 'calendar-check'},
  {key: 'Progress', icon: 'chart-donut'},
  {key: 'Tribe', icon: 'account-group'},
  {key: 'Profile', icon: 'account-circle'},
] as const;

function HomeTabBar({state, navigation}: TabBarProps): ReactElement {
  const {t} = useTranslation('shell');
  return (
    <TabBar
      tabs={TABS.map(tab => ({...tab, label: t(`tabs.${tab.key}`)}))}
      active={state.routeNames[state.index] as HomeTab}
      onSelect={tab => navigation.navigate(tab)}
    />
  );
}

export const HomeTabs = createTabNavigator({
  tabBar: props => <HomeTabBar {...props} />,
  backBehavior: 'history',
  screenOptions: {headerShown: false},
  screenLayout: ({children}) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: homeTabs,
});
