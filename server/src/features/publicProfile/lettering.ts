// Text as SVG outlines, so that the picture does not depend on the server's own fonts.
import {tidyLine} from '@group-fitness/domain/text';
import createBidi from 'bidi-js';
import {type Font} from 'fontkit';
import {fontFor} from './fonts';

const bidi = createBidi();
const graphemes = new Intl.Segmenter('en');

const lettersOf = (text: string): string[] =>
  Array.from(graphemes.segment(text), ({segment}) => segment);

/** Leaves out emoji and symbols that no font has. Empty if a letter is missing, since half a name is worse than none. */
export function drawable(text: string): string {
  const letters = lettersOf(text.replace(/\p{Cf}/gu, ''));
  if (letters.some(letter => /\p{L}/u.test(letter) && !fontFor(letter)))
    return '';
  return tidyLine(letters.filter(fontFor).join(''));
}

interface Run {
  start: number;
  text: string;
  font: Font;
  level: number;
}

/** Stretches of one font and direction, from left to right. */
function runsOf(text: string): Run[] {
  const embedding = bidi.getEmbeddingLevels(text);
  const runs: Run[] = [];
  for (const {segment, index} of graphemes.segment(text)) {
    const font = fontFor(segment);
    const level = embedding.levels[index] ?? 0;
    const letter =
      (level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
    const last = runs.at(-1);
    if (last && last.font === font && last.level === level) last.text += letter;
    else if (font) runs.push({start: index, text: letter, font, level});
  }
  const order = bidi.getReorderedIndices(text, embedding);
  return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start));
}

/** One em high, starting at the origin. */
function outline(text: string): {paths: string; width: number} {
  let width = 0;
  let paths = '';
  for (const run of runsOf(text)) {
    const unit = 1 / run.font.unitsPerEm;
    const {glyphs, positions} = run.font.layout(
      run.text,
      [],
      undefined,
      undefined,
      run.level % 2 ? 'rtl' : 'ltr',
    );
    positions.forEach(({xAdvance, xOffset, yOffset}, index) => {
      const place = `${width + xOffset * unit} ${-yOffset * unit}`;
      paths += `<path transform="translate(${place}) scale(${unit} ${-unit})" d="${glyphs[index]?.path.toSVG() ?? ''}"/>`;
      width += xAdvance * unit;
    });
  }
  return {paths, width};
}

interface Setting {
  x: number;
  y: number;
  size: number;
  fill: string;
  centered?: boolean;
  /** Longer text shrinks to half its size, and is then cut short. */
  maxWidth?: number;
}

export function lettering(
  text: string,
  {x, y, size, fill, centered, maxWidth = Infinity}: Setting,
): string {
  const letters = lettersOf(text);
  let line = outline(text);
  while ((line.width * size) / 2 > maxWidth) {
    const share = maxWidth / ((line.width * size) / 2);
    letters.length = Math.max(0, Math.floor(letters.length * share) - 1);
    line = outline(`${letters.join('').trimEnd()}…`);
  }
  const scale = Math.min(size, maxWidth / line.width);
  const left = centered ? x - (line.width * scale) / 2 : x;
  return `<g fill="${fill}" transform="translate(${left} ${y}) scale(${scale})">${line.paths}</g>`;
}
