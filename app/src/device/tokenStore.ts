import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export interface TokenStore {
  read: () => Promise<string | null>;
  save: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

const service = 'org.groupfitness.app.token';

export const tokenStore: TokenStore = {
  async read() {
    const saved = await getGenericPassword({service});
    return saved ? saved.password : null;
  },
  async save(token) {
    // A check-in from the lock screen needs the token while the phone is locked.
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
