import {
  createStaticNavigation,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {takeKeptLink} from '../core/keptLink';
import {useSignedIn} from '../core/signedIn';
import {splash} from '../device/splash';
import {linking, stateForPath} from './linking';
import {RootStack} from './RootStack';
import {openScreens} from './routes';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const {t} = useTranslation('common');
  const navigation = useNavigationContainerRef();
  const account = useSignedIn(state => state.account);
  const shownFor = useRef(account);

  // A sign-in leads to the link that was kept for it, or else Home.
  useEffect(() => {
    if (account === shownFor.current) return;
    shownFor.current = account;
    if (!navigation.isReady()) return;
    if (!account) {
      // A magic link's screen outlives the sign-in, and needs something to go back to.
      const open = (navigation.getRootState()?.routes ?? []).filter(
        ({name}) => name in openScreens,
      );
      if (open.length > 0)
        navigation.resetRoot({
          routes: [
            {name: 'SignIn'},
            ...open.map(({key, name, params}) => ({key, name, params})),
          ],
        });
      return;
    }
    const {routes} = stateForPath(takeKeptLink() ?? '/');
    const {passwordOffer} = useSignedIn.getState();
    navigation.resetRoot({
      routes: passwordOffer ? [...routes, {name: 'NewPassword'}] : routes,
    });
  }, [account, navigation]);

  return (
    <Navigation
      ref={navigation}
      linking={linking}
      documentTitle={{formatter: () => t('appName')}}
      onReady={() => void splash.hide()}
    />
  );
}
