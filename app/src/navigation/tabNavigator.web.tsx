// The library's navigator changes `pointer-events` on both tabs at each switch,
// and the browser then works out the style of everything in them again.
import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type ParamListBase,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TabBarProps} from './tabNavigator';

// Inline, because page.css finds a hidden tab by it.
const BEHIND = {zIndex: -1};

type State = TabNavigationState<ParamListBase>;

type Props = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  State,
  object,
  EventMapBase,
  unknown
> &
  TabRouterOptions & {tabBar: (props: TabBarProps) => ReactNode};

function TabNavigator({tabBar, ...options}: Props): ReactElement {
  const {state, navigation, descriptors, NavigationContent} =
    useNavigationBuilder(TabRouter, options);
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);

  return (
    <NavigationContent>
      <View style={styles.tabs}>
        {state.routes.map(
          ({key}, index) =>
            opened.includes(index) && (
              <View
                key={key}
                aria-hidden={index !== state.index}
                style={[
                  StyleSheet.absoluteFill,
                  index !== state.index && BEHIND,
                ]}>
                {descriptors[key]?.render()}
              </View>
            ),
        )}
      </View>
      {tabBar({state, navigation})}
    </NavigationContent>
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({tabs: {flex: 1}});
