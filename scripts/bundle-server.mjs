import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

/** Writes `cli.js`, with domain/ inlined and the installed packages left out. */
export function bundleServer(outdir) {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  return build({
    entryPoints: ['server/src/cli.ts'],
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: {js: '#!/usr/bin/env node'},
  });
}
