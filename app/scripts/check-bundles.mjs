// Makes the release bundle of each phone and compiles it, with no SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';
import {inApp, reactNative, read, scratchFolder} from './tools.mjs';

const MAX_BYTECODE_MB = 8;
const SERVER_URL = 'https://bundle-check.example';
const NOT_FOR_PHONES = [
  /\.web\.[jt]sx?$/,
  /\/app\/(web|demo)\//,
  /\/node_modules\/(react-native-web|react-dom|zod)\//,
];
const HERMESC = inApp(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const folder = scratchFolder();
for (const platform of ['ios', 'android']) {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(extension =>
    path.join(folder, `${platform}.${extension}`),
  );
  reactNative(
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${map}`,
      ...process.argv.slice(2),
    ],
    {SERVER_URL},
  );
  assert.ok(
    read(bundle).includes(SERVER_URL),
    'SERVER_URL is not in the bundle',
  );

  const {sources} = JSON.parse(read(map));
  const strays = sources.filter(file =>
    NOT_FOR_PHONES.some(pattern => pattern.test(file)),
  );
  assert.deepEqual(strays, [], `These do not belong in the ${platform} bundle`);

  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);
  const megabytes = statSync(bytecode).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB of bytecode`,
  );
  assert.ok(megabytes < MAX_BYTECODE_MB, `Over ${MAX_BYTECODE_MB} MB`);
}
