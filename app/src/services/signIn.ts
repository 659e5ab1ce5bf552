import {accountPrefix, disk, inBackground} from '../core/disk';
import {closeCache, openCache} from '../core/savedCache';
import {restoreClock} from '../core/serverClock';
import {type Account, currentAccount, useSignedIn} from '../core/signedIn';
import {crashReports} from '../device/crashReports';
import {notifications} from '../device/notifications';
import {tokenStore} from '../device/tokenStore';
import {ApiError} from '../utils/apiError';
import {takingTurns} from '../utils/turns';
import type {SignedIn} from './accounts.api';
import {requestAs} from './http';
import {eraseItems} from './queue/items';
import {closeQueue, openQueue} from './queue/queue';

const inTurn = takingTurns();
const selectionKey = (accountId: string): string =>
  `${accountPrefix(accountId)}selectedTribe`;

// The id is stored with the token, so that no crash can pair a queue with another's token.
async function storedAccount(): Promise<Account | null> {
  return JSON.parse((await tokenStore.read()) ?? 'null') as Account | null;
}

async function open(
  account: Account,
  passwordOffer: 'reset' | 'erased' | null = null,
): Promise<void> {
  let selectedTribeId: string | null = null;
  // A disk that cannot be read leaves an app that still works online.
  await Promise.all(
    [
      openCache(account.id),
      openQueue(account.id),
      disk
        .read<string>(selectionKey(account.id))
        .then(id => (selectedTribeId = id)),
    ].map(step => step.catch(crashReports.report)),
  );
  crashReports.setUser(account.id);
  useSignedIn.setState({
    account,
    passwordOffer,
    selectedTribeId,
    expired: false,
  });
}

async function erase({id, token}: Account): Promise<void> {
  const forgetToken = async (): Promise<void> => {
    // Another tab may have signed in since.
    if ((await storedAccount())?.token === token) await tokenStore.clear();
  };
  await Promise.all(
    [
      forgetToken(),
      disk.removeUnder(accountPrefix(id)),
      notifications.cancelAll(),
    ].map(step => step.catch(crashReports.report)),
  );
}

// A sign-out and a 401 both end here.
useSignedIn.subscribe(({account, ready}, {account: previous}) => {
  if (!previous || account) return;
  closeCache();
  closeQueue();
  crashReports.setUser(null);
  if (ready) void inTurn(() => erase(previous));
});

/**
 * Opens whichever sign-in the phone has stored, with no wait on the network.
 * Safe to call again; a background task must call it first.
 */
export async function restoreSignIn(): Promise<void> {
  await inTurn(async () => {
    try {
      if (!useSignedIn.getState().ready)
        await restoreClock().catch(crashReports.report);
      const stored = await storedAccount();
      if (stored?.token === currentAccount()?.token) return;
      useSignedIn.setState({account: null});
      if (stored) await open(stored);
    } catch (error) {
      crashReports.report(error);
    } finally {
      useSignedIn.setState({ready: true});
    }
  });
}

/** Works offline too. What is unsent stays for this account's next sign-in. */
export async function signOut(): Promise<void> {
  const account = currentAccount();
  useSignedIn.setState({account: null, expired: false});
  // Offline, the forgotten token is left to expire.
  if (account)
    void Promise.allSettled([requestAs(account)('POST /auth/sign-out')]);
  await inTurn(() => Promise.resolve());
}

export async function signIn({
  token,
  user,
  offerPassword,
  passwordErased,
}: SignedIn): Promise<void> {
  await signOut();
  await inTurn(async () => {
    const account = {id: user.id, token};
    await tokenStore.save(JSON.stringify(account)).catch(() => {
      throw new ApiError('not_saved');
    });
    await open(
      account,
      passwordErased ? 'erased' : offerPassword ? 'reset' : null,
    );
  });
}

/** After an account is deleted: signs out and erases its queue as well. */
export async function forgetAccount(accountId: string): Promise<void> {
  await signOut();
  await eraseItems(accountId);
}

/** Null stands for all tribes. */
export function selectTribe(selectedTribeId: string | null): void {
  const account = currentAccount();
  useSignedIn.setState({selectedTribeId});
  if (account)
    inBackground(disk.write(selectionKey(account.id), selectedTribeId));
}
