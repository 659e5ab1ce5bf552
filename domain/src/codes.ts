import {appLinks} from './links';
import {asTyped} from './text';

/** No 0, O, 1, I or L, which look alike. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

const IN_LINK = new RegExp(
  `/${appLinks.invitation.replace(':code', '(\\w+)')}`,
);

/** A code as typed or pasted, without regard to case, spaces and dashes, or the one in a pasted invitation. */
export function tidyCode(typed: string): string {
  const text = asTyped(typed);
  return (IN_LINK.exec(text)?.[1] ?? text)
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}
