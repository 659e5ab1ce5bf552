import type {Caller} from '../../platform/access/caller';
import {
  privateLinkOf,
  privateLinkOwner,
  removePrivateLink,
  replacePrivateLink,
} from '../../platform/access/privateLinks';
import type {ServerFeature} from '../../platform/feature';
import {PUBLIC_PAGE} from '../../platform/http/api';
import type {HandlersOf} from '../../platform/http/handler';
import {orNotFound} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {calendarOf} from './feed';

export function calendarFeature({
  read,
  write,
  clock,
  publicUrl,
}: Services): ServerFeature {
  const feedAt = (token?: string): {url: string | null} => ({
    url: token ? `${publicUrl()}/calendar/${token}.ics` : null,
  });
  const readFeed = async ({caller}: {caller: Caller}) =>
    feedAt(await privateLinkOf(read, caller.id, 'calendar'));
  const handlers: HandlersOf<'calendar'> = {
    'GET /me/calendar': readFeed,
    'POST /me/calendar': {
      async first(tx, {caller}) {
        tx.changed('calendar', {userIds: [caller.id]});
        return feedAt(await replacePrivateLink(tx, caller.id, 'calendar'));
      },
      again: readFeed,
    },
    'DELETE /me/calendar': ({caller}) =>
      write(tx => {
        tx.changed('calendar', {userIds: [caller.id]});
        return removePrivateLink(tx, caller.id, 'calendar');
      }),
  };
  return {
    handlers,
    pages(http) {
      http.get<{Params: {token: string}}>(
        '/calendar/:token.ics',
        PUBLIC_PAGE,
        async ({params}, reply) => {
          const userId = orNotFound(
            await privateLinkOwner(read, params.token, 'calendar'),
          );
          reply
            .type('text/calendar; charset=utf-8')
            .header('cache-control', 'no-store');
          return calendarOf(read, userId, clock());
        },
      );
    },
  };
}
