import {wholeList} from '../../platform/database/paging';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {
  forgetOldNotices,
  listNotices,
  markRead,
  takeUndelivered,
} from './inbox';
import {mailNotices} from './mail';

export function noticesFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'notices'> = {
    'GET /me/notices': ({caller, query}) => listNotices(read, caller.id, query),
    'POST /me/notices/deliver': async ({caller}) =>
      wholeList(await write(tx => takeUndelivered(tx, caller.id))),
    'POST /me/notices/read': ({caller}) => write(tx => markRead(tx, caller.id)),
  };
  return {handlers, jobs: {mailNotices, forgetOldNotices}};
}
