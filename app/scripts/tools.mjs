import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const inApp = (...parts) =>
  path.resolve(import.meta.dirname, '..', ...parts);

export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');

/** Runs React Native's command line, and returns what it printed. */
export const reactNative = (args, env) =>
  execFileSync(
    process.execPath,
    [inApp('node_modules/react-native/cli.js'), ...args],
    {
      cwd: inApp(),
      encoding: 'utf8',
      env: {...process.env, ...env},
    },
  );

/** A folder that is removed when the script ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'group-fitness-'));
  process.on('exit', () => rmSync(folder, {recursive: true}));
  return folder;
}
