import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {readOverview} from './overview';

export function overviewFeature({read}: Services): ServerFeature {
  const handlers: HandlersOf<'overview'> = {
    'GET /tribes/:id/overview': call => readOverview(read, call, call.now),
  };
  return {handlers};
}
