import {useNewVersion} from '../src/core/newVersion';
import {onLiveEvent} from '../src/services/live/events';

/**
 * A browser looks for a new version only when it loads the page, and an
 * installed app stays open for weeks. An upgrade restarts the server, so each
 * reconnection looks too. Reloading is left to the person, who may be typing.
 */
export function watchForNewVersions(workers: ServiceWorkerContainer): void {
  let isInstalled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (isInstalled) useNewVersion.setState({reload: () => location.reload()});
    isInstalled = true;
  });
  onLiveEvent(({type}) => {
    // After a failure, the next reconnection tries again.
    if (type === 'connected')
      void Promise.allSettled([workers.ready.then(app => app.update())]);
  });
}
