import {limits} from './limits';

const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

// The fillers count as letters or symbols, and draw nothing.
const DRAWS_NOTHING = /[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/gu;

export function emptyIfBlank(text: string): string {
  return text.replace(DRAWS_NOTHING, '') === '' ? '' : text;
}

/** One line as the person meant it: composed accents, single spaces, and empty if nothing shows. */
export function tidyLine(text: string): string {
  return emptyIfBlank(text.normalize('NFC').replace(/\s+/g, ' ').trim());
}

/** Undoes what copying and East Asian keyboards do to ASCII: unseen direction marks and full-width forms. */
export function asTyped(text: string): string {
  return text.normalize('NFKC').replace(UNSEEN, '');
}

export function tidyEmail(email: string): string {
  return asTyped(email).trim().toLowerCase();
}

/** An email address must be: many mail servers take nothing else, and other scripts can pass for Latin. */
export function isAscii(text: string): boolean {
  return !/[^\t-~]/.test(text);
}

const ADDRESS =
  /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d]([a-z\d-]{0,61}[a-z\d])?(\.[a-z\d]([a-z\d-]{0,61}[a-z\d])?)+$/;

/** Why mail could not reach a tidied address, if it could not. */
export function emailProblem(email: string): 'emailLetters' | 'email' | null {
  if (!isAscii(email)) return 'emailLetters';
  return email.length <= limits.email.max && ADDRESS.test(email)
    ? null
    : 'email';
}

/** "Indoor cycling" and "indoorcycling " are one discipline. */
export function disciplineKey(discipline: string): string {
  return tidyLine(discipline).replace(/ /g, '').toLowerCase();
}

/** The first letters of the first and last words that have one. */
export function initials(name: string): string {
  const line = tidyLine(name);
  const [first = [...line][0] ?? '', ...rest] = line
    .split(' ')
    .flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
