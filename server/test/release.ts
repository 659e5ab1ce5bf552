// Today's server on what a released format stored.
import {cp, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import pg from 'pg';
import {restoreBackup} from '../src/platform/backup/restore';
import {startWorld} from './world';

export const RELEASES = fileURLToPath(
  new URL('../../releases', import.meta.url),
);

export const readFrozen = async (format, name) =>
  JSON.parse(await readFile(join(RELEASES, format, `${name}.json`), 'utf8'));

const SOURCES = {
  'data folder': (folder, dataDir) =>
    cp(join(folder, 'data'), dataDir, {recursive: true}),
  // Opening a file can leave SQLite's own files beside it.
  async backup(folder, dataDir) {
    await cp(join(folder, 'backup'), join(dataDir, 'backup'));
    // Without ending the sign-ins, so that the frozen answers can be compared.
    await restoreBackup(dataDir, join(dataDir, 'backup'), async () => {});
  },
  async dump(folder, _dataDir, databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client
      .query(await readFile(join(folder, 'postgres.sql'), 'utf8'))
      .finally(() => client.end());
  },
};

/** A world at the moment of freezing, whose `release` holds its people and what they were answered. */
export async function startRelease(format, source, options = {}) {
  const release = await readFrozen(
    format,
    source === 'dump' ? 'postgres' : 'sqlite',
  );
  const world = await startWorld({
    now: release.now,
    env: {PUBLIC_URL: release.url},
    fill: (...place) => SOURCES[source](join(RELEASES, format), ...place),
    ...options,
  });

  return Object.assign(world, {release});
}
