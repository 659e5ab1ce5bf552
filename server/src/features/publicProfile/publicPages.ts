import type {PublicView} from '@group-fitness/domain/publicProfile';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {privateLinkOwner} from '../../platform/access/privateLinks';
import {PUBLIC_PAGE} from '../../platform/http/api';
import type {Services} from '../../platform/services';
import {HTML} from '../site/document';
import {readAvatar} from './avatars';
import {MISSING_PAGE, profilePage} from './page';
import {drawPicture} from './picture';
import {readPublicView} from './profile';

const HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow, noarchive',
  'content-security-policy':
    "default-src 'none'; img-src 'self' data:; font-src 'self'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  // Chat apps show the picture on pages of their own.
  'cross-origin-resource-policy': 'cross-origin',
};

export const profileUrl = ({publicUrl}: Services, token: string): string =>
  `${publicUrl()}/p/${token}`;

export function addPublicPages(
  http: FastifyInstance,
  services: Services,
): void {
  const {read, clock, settings} = services;
  const missing = (reply: FastifyReply): FastifyReply =>
    reply.code(404).headers(HEADERS).type(HTML).send(MISSING_PAGE);

  function serve(
    path: string,
    type: string,
    draw: (
      view: PublicView,
      token: string,
    ) => string | Promise<Buffer | null> | null,
  ): void {
    http.get<{Params: {token: string}}>(
      `/p/:token${path}`,
      PUBLIC_PAGE,
      async ({params: {token}}, reply) => {
        const userId = await privateLinkOwner(read, token, 'publicProfile');
        const view = userId && (await readPublicView(read, userId, clock()));
        const body = view && (await draw(view, token));
        return body
          ? reply.headers(HEADERS).type(type).send(body)
          : missing(reply);
      },
    );
  }

  serve('', HTML, (view, token) =>
    profilePage(view, profileUrl(services, token)),
  );
  serve('/picture.png', 'image/png', view => drawPicture(settings, view));
  serve('/avatar.jpg', 'image/jpeg', ({avatarId}) =>
    avatarId === null ? null : readAvatar(settings, avatarId),
  );
  http.get('/p/*', PUBLIC_PAGE, (_request, reply) => missing(reply));
}
