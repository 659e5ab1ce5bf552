export const mixLimits = {
  title: {min: 1, max: 100},
  artist: {min: 0, max: 100},
  minutes: {min: 1, max: 180},
  tracks: {min: 0, max: 60},
  link: {min: 0, max: 500},
} as const;

/** People leave the scheme out, as in `example.com/list`. */
export function withScheme(link: string): string {
  return /^([\w-]+\.)+[a-z]{2,}(\/|$)/i.test(link) ? `https://${link}` : link;
}

/** Any other scheme could run something on the phone that opens it. */
export function isPlaylistLink(text: string): boolean {
  return /^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i.test(withScheme(text));
}
