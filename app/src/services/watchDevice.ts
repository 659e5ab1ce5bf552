import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {isOnline, useConnection} from '../core/connection';
import {type Stop, stopAll} from '../core/stopAll';
import {network} from '../device/network';
import {restoreSignIn} from './signIn';

/** Tells react-query, and through it the rest, about the network and the foreground. */
export function watchDevice(): Stop {
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    void network.refresh();
    // Another tab may have signed in or out.
    void restoreSignIn();
  });
  return stopAll([
    () => appState.remove(),
    useConnection.subscribe(connection =>
      onlineManager.setOnline(isOnline(connection)),
    ),
    network.subscribe(hasNetwork =>
      useConnection.setState({hasNetwork, serverAnswers: true}),
    ),
  ]);
}
