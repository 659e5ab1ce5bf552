// What the page and the picture share.
import {LIGHT} from '@group-fitness/domain/palette';
import type {PublicView} from '@group-fitness/domain/publicProfile';
import {formatDate} from '@group-fitness/domain/time';
import type {TrophyCode} from '@group-fitness/domain/trophies';
import {EMBLEMS} from '@group-fitness/domain/trophyEmblems';
import {mdiFire} from '@mdi/js';

/** These drawings are 24 across. */
export const FLAME = `<path d="${mdiFire}" fill="${LIGHT.reward}"/>`;

export const medal = (code: TrophyCode): string =>
  `<circle cx="12" cy="12" r="11.2" fill="${LIGHT.reward}" stroke="${LIGHT.rewardRim}" stroke-width="1.6"/><path transform="scale(.375)" fill-rule="evenodd" d="${EMBLEMS[code]}" fill="${LIGHT.inverse}"/>`;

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
