export * from '../../node_modules/react-native-keychain/src/enums';

/** What the keychain holds, by service. */
export const keychainItems = new Map();

export const setGenericPassword = jest.fn(
  async (username, password, options) => {
    keychainItems.set(options.service, {username, password, ...options});
    return {service: options.service, storage: options.storage};
  },
);

export const getGenericPassword = jest.fn(
  async ({service}) => keychainItems.get(service) ?? false,
);

export const resetGenericPassword = jest.fn(async ({service}) => {
  keychainItems.delete(service);
  return true;
});
