// Writes server/dist: the command, and the browser app beside it.
import {execSync} from 'node:child_process';
import {cpSync, rmSync} from 'node:fs';
import {bundleServer} from './bundle-server.mjs';

execSync('npm run build:web --workspace app -- --logLevel warn', {
  stdio: ['ignore', process.stderr, process.stderr],
});
rmSync('server/dist', {recursive: true, force: true});
await bundleServer('server/dist');
cpSync('app/dist', 'server/dist/web', {recursive: true});
