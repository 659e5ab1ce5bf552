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
  const handlers: HandlersOf<'calendar'> = {
    'GET /me/calendar': async ({caller}) =>
      feedAt(await privateLinkOf(read, caller.id, 'calendar')),
    'POST /me/calendar': async ({caller}) =>
      feedAt(await write(tx => replacePrivateLink(tx, caller.id, 'calendar'))),
    'DELETE /me/calendar': ({caller}) =>
      write(tx => removePrivateLink(tx, caller.id, 'calendar')),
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
