import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';
import {fontFile, packages} from '../site/fonts';

const ALPHABETS = Object.entries({
  poppins: ['latin', 'latin-ext', 'devanagari'],
  'noto-sans': [
    'latin',
    'latin-ext',
    'vietnamese',
    'cyrillic',
    'cyrillic-ext',
    'greek',
    'greek-ext',
  ],
  'noto-sans-arabic': ['arabic'],
  'noto-sans-hebrew': ['hebrew'],
  'noto-sans-thai': ['thai'],
}).flatMap(([family, subsets]) =>
  subsets.map(subset => fontFile(family, `${subset}-600-normal.woff`)),
);

/** Each comes in a hundred slices, so only those that hold a wanted letter are opened. */
const EAST_ASIAN = ['noto-sans-jp', 'noto-sans-sc', 'noto-sans-kr'];

function* slicesHolding(point: number): Generator<string> {
  for (const family of EAST_ASIAN) {
    const name = `@fontsource-variable/${family}`;
    const slices = packages(`${name}/unicode.json`) as Record<string, string>;
    for (const [slice, ranges] of Object.entries(slices))
      for (const [, first = '', last = first] of ranges.matchAll(
        /U\+(\w+)(?:-(\w+))?/g,
      ))
        if (parseInt(first, 16) <= point && point <= parseInt(last, 16))
          yield packages.resolve(
            `${name}/files/${family}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
          );
  }
}

const opened = new Map<string, Font>();

function open(file: string): Font {
  let font = opened.get(file);
  if (!font) {
    font = create(readFileSync(file)) as Font;
    if (font.variationAxes.wght) font = font.getVariation({wght: 600});
    opened.set(file, font);
  }
  return font;
}

/** The first font, in the order above, that has all of a letter with its marks. */
export function fontFor(letter: string): Font | undefined {
  const points = Array.from(letter, each => each.codePointAt(0) ?? 0);
  const hasAll = (font: Font): boolean =>
    points.every(point => font.hasGlyphForCodePoint(point));
  const font = ALPHABETS.map(open).find(hasAll);
  if (font || !/\p{L}/u.test(letter)) return font;
  for (const file of slicesHolding(points[0] ?? 0))
    if (hasAll(open(file))) return open(file);
  return undefined;
}
