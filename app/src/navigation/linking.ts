import {
  createPathConfigForStaticNavigation,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import {keepLink} from '../core/keptLink';
import {currentAccount} from '../core/signedIn';
import {serverUrl} from '../device/serverUrl';
import {RootStack} from './RootStack';
import {openScreens, signedOutScreens} from './routes';

type State = PartialState<NavigationState>;

const screens = createPathConfigForStaticNavigation(RootStack) ?? {};

function parse(path: string): State['routes'][number] | undefined {
  try {
    return getStateFromPath(path, {screens})?.routes.at(-1);
  } catch {
    // A link cut short in the middle of an escape.
    return undefined;
  }
}

/**
 * The screens for a path, with Home or Sign in underneath so that Back works.
 * Signed out, a link to a signed-in screen is kept for afterwards.
 */
export function stateForPath(path: string): State {
  const target = parse(path);
  const name = target?.name ?? '';
  const base = {name: currentAccount() ? 'Home' : 'SignIn'};
  if (!target) return {routes: [base]};
  if (name === base.name) return {routes: [target]};
  if (name in openScreens) return {routes: [base, target]};

  const isForSignedOut = name in signedOutScreens;
  if (currentAccount())
    return {routes: isForSignedOut ? [base] : [base, target]};
  if (isForSignedOut) return {routes: [base, target]};

  const isInvitation = name === 'JoinTribe';
  if (name !== 'Home') keepLink({path, isInvitation});
  return {routes: isInvitation ? [base, {name: 'SignUp'}] : [base]};
}

export const linking = {
  prefixes: ['groupfitness://', serverUrl],
  getStateFromPath: stateForPath,
};
