/** Paths that open a screen of the app, on the phone or in a browser. */
export const appLinks = {
  magicLink: 'magic/:token',
  confirmEmail: 'confirm/:token',
  invitation: 'join/:code',
} as const;

export function appLink(
  publicUrl: string,
  link: keyof typeof appLinks,
  value: string,
): string {
  return `${publicUrl}/${appLinks[link].replace(/:\w+/, value)}`;
}

/** A mailed token starts with these, so that even an expired link says what it was for. */
export const TOKEN_PREFIXES = {
  signIn: '',
  resetPassword: 'reset-',
  confirm: '',
  changeEmail: 'change-',
} as const;
