import type {ServerFeature} from '../../platform/feature';
import {unlessOutage} from '../../platform/outage';
import {createClockWatch} from './clock';
import {noticePostgresRestore} from './restored';

export function recoveryFeature(): ServerFeature {
  const watchClock = createClockWatch();
  return {
    handlers: {},
    async prepare(services) {
      await noticePostgresRestore(services);
      await watchClock(services).catch(unlessOutage);
    },
    jobs: {watchClock},
  };
}
