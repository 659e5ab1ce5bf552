import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {watchForNewVersions} from './newVersions';

export function startApp(over?: ReactNode): void {
  // react-native-web presses only buttons with the space bar.
  document.addEventListener('keydown', event => {
    const {key, target} = event;
    if (
      key === ' ' &&
      target instanceof HTMLElement &&
      target.matches('div:is([aria-checked], [role=tab])')
    ) {
      event.preventDefault();
      target.click();
    }
  });

  // A page served over plain http has no service worker, and is fetched anew each time.
  if ('serviceWorker' in navigator)
    watchForNewVersions(navigator.serviceWorker);

  const root = document.getElementById('root');
  if (root) createRoot(root).render(<App>{over}</App>);
}
