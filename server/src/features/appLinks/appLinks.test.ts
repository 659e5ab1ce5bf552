import {expect, onTestFinished} from 'vitest';
import {startWorld} from '../../../test/world';
import {test} from '../../../test/worldTest';

const FILES = ['apple-app-site-association', 'assetlinks.json'];
const fetchFiles = ({url}) =>
  Promise.all(FILES.map(name => fetch(`${url}/.well-known/${name}`)));

test('the association files are absent until configured', async ({world}) => {
  expect((await fetchFiles(world)).map(reply => reply.status)).toEqual([
    404, 404,
  ]);
});

test('they name the app and its links', async () => {
  const print = Array(32).fill('AB').join(':');
  const world = await startWorld({
    env: {
      APPLE_TEAM_ID: 'abcde12345',
      ANDROID_CERT_SHA256: print.toLowerCase(),
    },
  });
  onTestFinished(world.close);
  const [apple, android] = await Promise.all(
    (await fetchFiles(world)).map(reply => reply.json()),
  );
  expect(apple.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.org.groupfitness.app'],
      components: [{'/': '/magic/*'}, {'/': '/confirm/*'}, {'/': '/join/*'}],
    },
  ]);
  expect(android).toMatchObject([
    {
      target: {
        package_name: 'org.groupfitness.app',
        sha256_cert_fingerprints: [print],
      },
    },
  ]);
});
