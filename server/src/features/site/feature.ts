import {readFile} from 'node:fs/promises';
import {z} from 'zod';
import type {ServerFeature} from '../../platform/feature';
import {PUBLIC_PAGE} from '../../platform/http/api';
import type {Services} from '../../platform/services';
import {readEnvironment} from '../../platform/settings';
import {aboutPages} from './about';
import {HTML} from './document';
import {PAGE_FONTS} from './fonts';

const ownSettings = z.object({
  CONTACT_EMAIL: z.email('must be an email address').optional(),
});

export function siteFeature({env, settings}: Services): ServerFeature {
  const pages = aboutPages(
    readEnvironment(ownSettings, env).CONTACT_EMAIL,
    settings,
  );
  return {
    handlers: {},
    pages(http) {
      for (const [path, html] of Object.entries(pages)) {
        http.get(path, PUBLIC_PAGE, (_request, reply) =>
          reply.type(HTML).send(html),
        );
      }
      for (const {address, file} of PAGE_FONTS)
        http.get(address, PUBLIC_PAGE, async (_request, reply) =>
          reply
            .header('cache-control', 'public, max-age=2592000')
            .type('font/woff2')
            .send(await readFile(file)),
        );
    },
  };
}
