// Packs the project, which builds it, installs the result elsewhere and uses it as a studio would.
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import sharp from 'sharp';
import {client} from '../server/test/client';
import {HEIC_PICTURE, photoForm} from '../server/test/photos';

const SQLITE_BINARY =
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
const folder = mkdtempSync(join(tmpdir(), 'group-fitness-package-'));
const command = join(folder, 'node_modules/.bin/group-fitness');
const elsewhere = {cwd: folder, env: {PATH: process.env.PATH, PORT: '0'}};

function install(): void {
  const npm = (cwd: string, ...words: string[]): unknown =>
    execFileSync('npm', [...words, '--loglevel=error'], {
      cwd,
      stdio: 'inherit',
    });
  npm('.', 'pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(
    folder,
    'install',
    `./${tarball}`,
    '--ignore-scripts',
    '--install-strategy=hoisted',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
  );
  // Its install script can compile for minutes, and the checkout has the same version.
  cpSync(SQLITE_BINARY, join(folder, SQLITE_BINARY));
}

async function download(address: string | URL): Promise<Buffer> {
  const response = await fetch(address);
  assert.equal(response.status, 200, String(address));
  return Buffer.from(await response.arrayBuffer());
}

/** Fetches a page and the files of that kind that it names. */
async function open(address: string, file: RegExp): Promise<void> {
  const paths = (await download(address)).toString().match(file);
  assert(paths, `${address} names nothing like ${file}`);
  for (const path of paths) await download(new URL(path, address));
}

async function use(url: string): Promise<void> {
  await open(`${url}/today`, /\/assets\/[\w.-]+/g);

  const email = 'olga@example.com';
  const {token} = await client(url).post('/auth/sign-up', {
    email,
    password: 'correct horse',
    name: 'Olga אולגה',
  });
  const olga = client(url, token);
  execFileSync(command, ['plan', 'grant', email, 'elite'], elsewhere);
  const tribe = await olga.post('/tribes', {
    name: 'Salsa Norte',
    disciplines: ['Yoga'],
    timezone: 'UTC',
  });
  const session = await olga.post(`/tribes/${tribe.id}/classes`, {
    discipline: 'Yoga',
    localStart: new Date().toISOString().slice(0, 16),
    durationMin: 60,
    capacity: 10,
  });
  await olga.post(`/classes/${session.id}/check-ins`);

  // HEIC needs a worker thread's file, and the link picture needs fonts.
  const photo = await olga.post(
    `/classes/${session.id}/photos`,
    photoForm(HEIC_PICTURE),
  );
  const posted = await sharp(await olga.get(`/photos/${photo.id}`)).metadata();
  assert.deepEqual([posted.format, posted.width], ['jpeg', 96]);
  const profile = await olga.put('/me/public-profile', {
    enabled: true,
    showStreak: true,
    showTrophies: true,
    showMonthly: true,
  });
  await open(profile.url, /\/[\w./-]+\.woff2?/g);
  const picture = await sharp(
    await download(`${profile.url}/picture.png`),
  ).metadata();
  assert.deepEqual([picture.format, picture.width], ['png', 1200]);

  execFileSync(command, ['backup', 'studio.backup'], elsewhere);
  assert(existsSync(join(folder, 'data/group-fitness.db')));
}

async function serveAndUse(): Promise<void> {
  const server = spawn(command, ['serve'], {
    ...elsewhere,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    let url: string | undefined;
    for await (const line of createInterface(server.stdout))
      if ((url = /running at (\S+)/.exec(line)?.[1])) break;
    assert(url, 'The server did not start');
    server.stdout.pipe(process.stdout);
    await use(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
}

try {
  install();
  await serveAndUse();
  console.log('The packed command serves the API, the app and pictures.');
} finally {
  rmSync(folder, {recursive: true});
}
