import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = 'glyphmaps/MaterialDesignIcons.json';

/** Latin with its accents, punctuation and currency signs. */
const TEXT_RANGES = [
  [0x20, 0x24f],
  [0x1e00, 0x1eff],
  [0x2000, 0x2212],
];
const TEXT = TEXT_RANGES.flatMap(([from, to]) =>
  Array.from({length: to - from + 1}, (_, step) => from + step),
);

/** The icons whose names appear in quotes anywhere in the source. */
async function iconsUsed(source, glyphs) {
  const files = await readdir(source, {recursive: true});
  const texts = await Promise.all(
    files
      .filter(file => /(?<!\.test)\.tsx?$/.test(file))
      .map(file => readFile(path.join(source, file), 'utf8')),
  );
  const quoted = new Set(texts.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => quoted.has(name)),
  );
}

/**
 * Serves `subset-fonts/NAME.woff2` to the style sheet, and cuts the icon font
 * and its glyph map down to the icons in use.
 */
export function subsetFonts({source, cache}) {
  let icons = require(`${ICONS}/${GLYPH_MAP}`);

  async function write(font, codePoints) {
    const subset = await subsetFont(
      await readFile(font),
      String.fromCodePoint(...codePoints),
      {targetFormat: 'woff2'},
    );
    const name = `${path.basename(font, '.ttf')}.woff2`;
    await writeFile(path.join(cache, name), subset);
  }

  return {
    name: 'subset-fonts',
    enforce: 'pre',
    async config(_, {command}) {
      // The development server keeps them all, so a new icon shows at once.
      if (command === 'build') icons = await iconsUsed(source, icons);
      await mkdir(cache, {recursive: true});
      const folder = path.join(source, 'assets/fonts');
      for (const font of await readdir(folder)) {
        if (font.endsWith('.ttf')) await write(path.join(folder, font), TEXT);
      }
      await write(
        require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
        Object.values(icons),
      );
      return {resolve: {alias: {'subset-fonts': cache}}};
    },
    load: {
      filter: {id: `**/${GLYPH_MAP}`},
      handler: () => JSON.stringify(icons),
    },
  };
}
