// The built `group-fitness` command, as real processes.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rename, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {afterAll, beforeAll, expect, onTestFinished} from 'vitest';
import {bundleServer} from '../../../scripts/bundle-server.mjs';

let installed;

beforeAll(async () => {
  installed = await mkdtemp(join(tmpdir(), 'group-fitness-command-'));
  await bundleServer(installed);
  await symlink(resolve('node_modules'), join(installed, 'node_modules'));
  await writeFile(join(installed, 'package.json'), '{"type": "module"}');
  await mkdir(join(installed, 'web'));
  await writeFile(join(installed, 'web', 'index.html'), '<!doctype html>');
});
afterAll(() => rm(installed, {recursive: true}));

function launch(env, words, stdout = 'pipe') {
  const child = spawn(process.execPath, [join(installed, 'cli.js'), ...words], {
    cwd: installed,
    env,
    stdio: ['ignore', stdout, 'pipe'],
  });
  const running = {
    pid: child.pid,
    output: '',
    /** Gives the exit code, or the signal that ended it. */
    ended: once(child, 'close').then(([code, signal]) => code ?? signal),
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return running.ended;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', text => (running.output += text));
  onTestFinished(() => running.kill());
  return running;
}

export async function run(env, ...words) {
  const running = launch(env, words);
  return {code: await running.ended, output: running.output};
}

/** Settings that give a process a clock of its own, and the function that sets it ahead of the real one. */
export async function movableClock(folder) {
  const [script, offset] = ['clock.cjs', 'offset'].map(name =>
    join(folder, name),
  );
  const setAhead = async ms => {
    await writeFile(`${offset}.new`, String(ms));
    await rename(`${offset}.new`, offset);
  };
  await setAhead(0);
  await writeFile(
    script,
    `const {now} = Date;
    Date.now = () => now() + Number(require('node:fs').readFileSync(${JSON.stringify(offset)}));`,
  );
  return {env: {NODE_OPTIONS: `--require ${script}`}, setAhead};
}

export const health = async ({url}) => (await fetch(`${url}/healthz`)).status;

/** Resolves once it serves. `logFile` is a file handle for its standard output. */
export async function serve(env, logFile?) {
  const running = launch({PORT: '0', ...env}, ['serve'], logFile?.fd);
  const RUNNING = /running at (\S+)\n/;
  let log = '';
  await expect
    .poll(
      async () => (log = running.output + ((await logFile?.text()) ?? '')),
      {
        interval: 10,
        timeout: 60_000,
      },
    )
    .toMatch(RUNNING);
  return Object.assign(running, {url: RUNNING.exec(log)[1]});
}
