import type {Network} from './network';

export const network: Network = {
  subscribe(listener) {
    const tell = () => listener(navigator.onLine);
    window.addEventListener('online', tell);
    window.addEventListener('offline', tell);
    tell();
    return () => {
      window.removeEventListener('online', tell);
      window.removeEventListener('offline', tell);
    };
  },
  // The browser's state is never stale.
  refresh: () => Promise.resolve(),
};
