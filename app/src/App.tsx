import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Platform, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmHost} from './components/overlays/confirm';
import {ToastHost} from './components/overlays/toast';
import {i18n} from './core/i18n';
import {restoreKeptLink} from './core/keptLink';
import {queryClient} from './core/queryClient';
import {useSignedIn} from './core/signedIn';
import {crashReports} from './device/crashReports';
import {KeyboardRoot} from './device/keyboard';
import {AppNavigation} from './navigation/AppNavigation';
import {restoreSignIn} from './services/signIn';
import {stayInSync} from './services/stayInSync';
import {watchDevice} from './services/watchDevice';
import {ErrorBoundary} from './widgets/frame/ErrorBoundary';

crashReports.start();

/** `children` are drawn over the screens. */
export default function App({children}: {children?: ReactNode}): ReactElement {
  const [restored, setRestored] = useState(false);
  const account = useSignedIn(state => state.account);
  useEffect(watchDevice, []);
  useEffect(() => {
    void Promise.allSettled([restoreSignIn(), restoreKeptLink()]).then(() =>
      setRestored(true),
    );
  }, []);
  useEffect(() => (account ? stayInSync(account) : undefined), [account]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <KeyboardRoot>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              {/* On iOS the root view controller sets the style. */}
              {Platform.OS === 'android' && (
                <StatusBar barStyle="light-content" />
              )}
              <ErrorBoundary>{restored && <AppNavigation />}</ErrorBoundary>
              {children}
              <ConfirmHost />
              <ToastHost />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
