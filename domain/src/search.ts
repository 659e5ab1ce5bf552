import {deburr} from 'es-toolkit/string';
import {asTyped, tidyLine} from './text';

// Keyboards offer letters and accents as apostrophes, too. Unicode counts % as punctuation; people do not.
const PUNCTUATION = /(?!%)[\p{P}`´ʻʼʹ]/gu;

/** The letters with a stroke that `deburr` leaves alone. */
const STROKED = 'ⱥƀȼɇꞙǥɨɉꝁƚᵽꝗɍⱦʉɏƶ';
const UNSTROKED = 'abcefgijklpqrtuyz';

/** What sorting and searching compare: no case, accents or punctuation. It is stored, so a change needs a migration. */
export function searchKey(text: string): string {
  return deburr(
    tidyLine(asTyped(text.replace(PUNCTUATION, '')))
      .toLowerCase()
      .normalize('NFD'),
  ).replace(/[^ -~]/g, letter => UNSTROKED[STROKED.indexOf(letter)] ?? letter);
}

/** What a key must contain, in any order, to be found. Punctuation alone finds nothing. */
export function searchWords(search: string): string[] {
  const words = searchKey(search.replace(PUNCTUATION, ' '));
  return (words || tidyLine(search)).split(' ');
}

export function hasWords(key: string, words: string[]): boolean {
  return words.every(word => key.includes(word));
}
