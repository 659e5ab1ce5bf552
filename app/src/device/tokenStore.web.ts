import type {TokenStore} from './tokenStore';

const KEY = 'group-fitness.token';

export const tokenStore: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  save: token => Promise.resolve(localStorage.setItem(KEY, token)),
  clear: () => Promise.resolve(localStorage.removeItem(KEY)),
};
