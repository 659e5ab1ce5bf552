import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {crashReports} from '../device/crashReports';
import {ApiError} from '../utils/apiError';

/** Every screen shows a banner while this is true. */
export const useDiskFailing = create<boolean>(() => false);

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
}

/** One damaged entry must not keep the app from opening. */
function parse<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch (error) {
    crashReports.report(error);
    return null;
  }
}

async function changing(change: () => Promise<void>): Promise<void> {
  try {
    await change();
  } catch {
    useDiskFailing.setState(true);
    throw new ApiError('not_saved');
  }
}

/** JSON on the phone. A change that fails rejects with `not_saved`. */
export const disk = {
  async read<Value>(key: string): Promise<Value | null> {
    return parse<Value>(await AsyncStorage.getItem(key));
  },
  async readUnder<Value>(prefix: string): Promise<Value[]> {
    const texts = await AsyncStorage.getMany(await keysUnder(prefix));
    return Object.values(texts).flatMap(text => parse<Value>(text) ?? []);
  },
  async write(key: string, value: unknown): Promise<void> {
    await changing(() => AsyncStorage.setItem(key, JSON.stringify(value)));
    useDiskFailing.setState(false);
  },
  remove: (key: string): Promise<void> =>
    changing(() => AsyncStorage.removeItem(key)),
  removeUnder: (prefix: string): Promise<void> =>
    changing(async () => AsyncStorage.removeMany(await keysUnder(prefix))),
};

/** For a change that nobody waits for: the banner is what shows its failure. */
export function inBackground(change: Promise<unknown>): void {
  change.catch(crashReports.report);
}

/** Whatever is stored under this prefix is erased at sign-out. */
export function accountPrefix(accountId: string): string {
  return `account.${accountId}.`;
}
