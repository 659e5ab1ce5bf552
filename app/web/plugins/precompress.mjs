import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

const TEXT_FILE = /\.(html|js|css|svg|json|webmanifest)$/;

// Brotli's top quality takes many times as long to save a tenth more.
const ENCODERS = {
  br: bytes =>
    promisify(brotliCompress)(bytes, {
      params: {[constants.BROTLI_PARAM_QUALITY]: 9},
    }),
  gz: bytes => promisify(gzip)(bytes, {level: 9}),
};

/** Writes a .br and a .gz beside each text file, for the server to send as is. */
export function precompress() {
  let folder;

  async function compress(file) {
    const bytes = await readFile(file);
    for (const [extension, encode] of Object.entries(ENCODERS)) {
      await writeFile(`${file}.${extension}`, await encode(bytes));
    }
  }

  return {
    name: 'precompress',
    apply: 'build',
    enforce: 'post',
    configResolved({root, build}) {
      folder = path.resolve(root, build.outDir);
    },
    // Last of all, so that the service worker has been written.
    closeBundle: {
      order: 'post',
      sequential: true,
      async handler(error) {
        if (error) return;
        const files = await readdir(folder, {recursive: true});
        await Promise.all(
          files
            .filter(file => TEXT_FILE.test(file))
            .map(file => compress(path.join(folder, file))),
        );
      },
    },
  };
}
