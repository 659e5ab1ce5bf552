import {ACCESSIBLE, STORAGE_TYPE} from 'react-native-keychain';
import {keychainItems} from '../../test/native/keychain';
import {tokenStore} from './tokenStore';

test('keeps the token until it is cleared', async () => {
  await tokenStore.save('secret');
  expect(await tokenStore.read()).toBe('secret');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('stays on this phone, and can be read while it is locked', async () => {
  await tokenStore.save('secret');
  expect([...keychainItems.values()]).toMatchObject([
    {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    },
  ]);
});
