// A PostgreSQL and a PgBouncer that belong to one test, which may stop or freeze them.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished} from 'vitest';
import {closedPort} from './closedPort';

export async function ownPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'group-fitness-postgres-'));
  const control = (action, ...words) =>
    promisify(execFile)('bash', [
      'scripts/postgres.sh',
      action,
      folder,
      ...words,
    ]);
  let frozen = [];
  const thaw = () =>
    frozen.splice(0).forEach(pid => process.kill(pid, 'SIGCONT'));
  onTestFinished(async () => {
    thaw();
    await control('stop');
    await rm(folder, {recursive: true});
  });

  return {
    folder,
    control,
    url: (await control('start')).stdout.trim(),
    thaw,
    async freeze() {
      const parent = parseInt(
        await readFile(join(folder, 'data/postmaster.pid'), 'utf8'),
      );
      process.kill(parent, 'SIGSTOP');
      const {stdout} = await promisify(execFile)('pgrep', [
        '-P',
        String(parent),
      ]);
      frozen = [...stdout.trim().split('\n').map(Number), parent];
      for (const pid of frozen) process.kill(pid, 'SIGSTOP');
    },
  };
}

/** In its default session mode, and with its default sizes. Gives the address to use. */
export async function pgBouncerFor({folder, url}) {
  const pooled = new URL(url);
  pooled.port = await closedPort();
  const settings = join(folder, 'pgbouncer.ini');
  await writeFile(
    settings,
    `[databases]
postgres = host=127.0.0.1 port=${new URL(url).port} user=postgres
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${pooled.port}
unix_socket_dir =
auth_type = any`,
  );
  // It refuses to run as root.
  const child = spawn(
    'pgbouncer',
    [...(process.getuid() === 0 ? ['-u', 'postgres'] : []), settings],
    {
      env: {PATH: `${process.env.PATH}:/usr/sbin`},
    },
  );
  let log = '';
  child.stderr.on('data', text => (log += text));
  onTestFinished(
    async () => void (child.kill('SIGKILL') && (await once(child, 'close'))),
  );
  await expect.poll(() => log).toContain('process up');
  return pooled.href;
}
