// What the page and the picture share.
import {formatDate} from '@group-fitness/domain/time';
import type {PublicView} from '@group-fitness/domain/publicProfile';
import type {TrophyCode} from '@group-fitness/domain/trophies';
import {EMBLEMS} from '@group-fitness/domain/trophyEmblems';
import {mdiFire} from '@mdi/js';
import {COLORS} from '../site/brand';

/** These drawings are 24 across. */
export const FLAME = `<path d="${mdiFire}" fill="${COLORS.amber}"/>`;

export const medal = (code: TrophyCode): string =>
  `<circle cx="12" cy="12" r="11.2" fill="${COLORS.amber}" stroke="${COLORS.amberRim}" stroke-width="1.6"/><path transform="scale(.375)" fill-rule="evenodd" d="${EMBLEMS[code]}" fill="#fff"/>`;

export const plural = (count: number, one: string, many = `${one}s`): string =>
  count === 1 ? one : many;

export const monthName = (month: string): string =>
  formatDate(`${month}-01`, 'MMMM');

/** The chosen figures in brief, for the link's preview. */
export function headlines({
  streak,
  trophies,
  month,
}: PublicView): {figure: number; label: string}[] {
  return [
    streak && {figure: streak.current, label: 'week streak'},
    trophies && {
      figure: trophies.length,
      label: plural(trophies.length, 'trophy', 'trophies'),
    },
    month && {
      figure: month.classes,
      label: `${plural(month.classes, 'class', 'classes')} in ${monthName(month.id)}`,
    },
  ].filter(headline => headline !== null);
}
