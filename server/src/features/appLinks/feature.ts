// The two files by which iOS and Android let this server's links open the app.
import {appLinks} from '@group-fitness/domain/links';
import {z} from 'zod';
import type {ServerFeature} from '../../platform/feature';
import {PUBLIC_PAGE} from '../../platform/http/api';
import type {Services} from '../../platform/services';
import {readEnvironment} from '../../platform/settings';

const APPLICATION_ID = 'org.groupfitness.app';

const settings = z.object({
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .transform(list => list.split(/\s*,\s*/))
    .refine(
      list =>
        list.every(print => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(print)),
      'must be SHA-256 fingerprints such as 14:6D:E9:…, separated by commas',
    )
    .optional(),
});

export function appLinksFeature({env}: Services): ServerFeature {
  const {APPLE_TEAM_ID, ANDROID_CERT_SHA256} = readEnvironment(settings, env);
  const components = Object.values(appLinks).map(path => ({
    '/': `/${path.replace(/:\w+/, '*')}`,
  }));
  const files = {
    'apple-app-site-association': APPLE_TEAM_ID && {
      applinks: {
        details: [{appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`], components}],
      },
    },
    'assetlinks.json': ANDROID_CERT_SHA256 && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ],
  };
  return {
    handlers: {},
    pages(http) {
      for (const [name, content] of Object.entries(files)) {
        if (content)
          http.get(`/.well-known/${name}`, PUBLIC_PAGE, () => content);
      }
    },
  };
}
