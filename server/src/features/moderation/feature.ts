import {wholeList} from '../../platform/database/paging';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {block, listBlocks, unblock} from './blocks';
import {reportMessage} from './reportedMessages';

export function moderationFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'moderation'> = {
    'PUT /me/reported-messages/:id': ({caller, params}) =>
      write(tx => reportMessage(tx, caller.id, params.id)),
    'GET /me/blocks': async ({caller}) =>
      wholeList(await listBlocks(read, caller.id)),
    'PUT /me/blocks/:id': ({caller, params}) =>
      write(tx => block(tx, caller.id, params.id)),
    'DELETE /me/blocks/:id': ({caller, params}) =>
      write(tx => unblock(tx, caller.id, params.id)),
  };
  return {handlers};
}
