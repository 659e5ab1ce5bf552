import {appLinks} from './links';
import {asTyped} from './text';

/** No 0, O, 1, I or L, which look alike. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

const IN_LINK = new RegExp(
  `/${appLinks.invitation.replace(':code', '(\\w+)')}`,
  'g',
);
const IS_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`, 'i');

/** An ordinary word can be made of a code's letters, but is seldom in capitals and has no digit. */
function likeliestIn(text: string): string[] {
  const words = text
    .replace(/\b(\w{3})\p{Pd}(\w{3})\b/gu, '$1$2')
    .split(/[^\p{L}\p{N}]+/u);
  const whole = words.filter(word => IS_CODE.test(word));
  const halved = words
    .map((word, index) => word + (words[index + 1] ?? ''))
    .filter(
      (pair, index) =>
        words[index]?.length === CODE_LENGTH / 2 &&
        pair === pair.toUpperCase() &&
        IS_CODE.test(pair),
    );
  const likely = [
    ...whole.filter(word => word === word.toUpperCase() || /\d/.test(word)),
    ...halved,
  ];
  // Digits alone are more often a phone number.
  const lettered = likely.filter(word => /\D/.test(word));
  return [lettered, likely].find(found => found.length > 0) ?? whole;
}

/** The codes that typed or pasted text may mean, without regard to case and punctuation. With none, it gives the text itself. */
export function codesIn(typed: string): [string, ...string[]] {
  const text = asTyped(typed);
  const bare = text.replace(/[\s\p{P}\u2212]/gu, '');
  const linked = Array.from(text.matchAll(IN_LINK), ([, code = '']) => code);
  const found = linked.length > 0 ? linked : likeliestIn(text);
  const [first = bare.toUpperCase(), ...others] = new Set(
    found.map(code => code.toUpperCase()),
  );
  return [first, ...others];
}
