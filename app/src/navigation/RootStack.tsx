import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSignedIn} from '../core/signedIn';
import {ErrorBoundary} from '../widgets/frame/ErrorBoundary';
import {WithMe} from '../widgets/frame/WithMe';
import {Companions} from './companions/Companions';
import {HomeTabs} from './HomeTabs';
import {openScreens, signedInScreens, signedOutScreens} from './routes';

const useIsSignedIn = (): boolean =>
  useSignedIn(({account}) => account !== null);
const useIsSignedOut = (): boolean => !useIsSignedIn();

export const RootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  layout: ({children}) => (
    <>
      {children}
      <Companions />
    </>
  ),
  groups: {
    signedIn: {
      if: useIsSignedIn,
      screenLayout: ({children, route, navigation}) => (
        <ErrorBoundary
          onBack={
            route.name === 'Home' ? undefined : () => navigation.goBack()
          }>
          <WithMe>{children}</WithMe>
        </ErrorBoundary>
      ),
      screens: {Home: HomeTabs, ...signedInScreens},
    },
    signedOut: {if: useIsSignedOut, screens: signedOutScreens},
    open: {screens: openScreens},
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` everywhere, with no import from this folder.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging needs an interface
  interface RootNavigator extends RootStackType {}
}
