// SVG paths on a square of 64, filled even-odd, which the app and the public page both draw.
import type {TrophyCode} from './trophies';

const STAR =
  'M32 16l4.7 10.3 11.2 1.2-8.3 7.6 2.3 11L32 40.5l-9.9 5.6 2.3-11-8.3-7.6 11.2-1.2z';
const MEDAL =
  'M21 15h8l3 6 3-6h8l-6 12H27zM32 28a10.5 10.5 0 100 21 10.5 10.5 0 000-21zm0 5.5l4.5 5-4.5 5-4.5-5z';
const CUP =
  'M23 17h18v3h7v5c0 5-3 8-8 9-1 2-3 4-6 4.5V43h6v4H24v-4h6v-4.5c-3-.5-5-2.5-6-4.5-5-1-8-4-8-9v-5h7zm-4 6v2c0 2.5 1.5 4.5 4 5.5V23zm22 0v7.5c2.5-1 4-3 4-5.5v-2z';
const CROWN = 'M16 22l9 8 7-13 7 13 9-8-3 19H19zM19 43h26v4H19z';
const FLAME =
  'M33 14c1 8 12 12 12 22a13 13 0 01-26 0c0-4 2-7 5-10 0 3 1 5 3 6-1-7 1-13 6-18zm-1 21c-3 3-5 5-5 7a5 4 0 0010 0c0-2-2-4-5-7z';
const BOLT = 'M36 14L20 35h10l-2 15 16-22H34z';
const PEAK = 'M14 45l13-20 5 7 5-11 13 24zM36 12h9l-2 3 2 3h-7v3h-2z';
const SHAPES =
  'M32 15l9 15H23zM18 33h12v12H18zM41 32a6.5 6.5 0 100 13 6.5 6.5 0 000-13z';

export const EMBLEMS: Record<TrophyCode, string> = {
  first_class: STAR,
  classes_10: MEDAL,
  classes_50: CUP,
  classes_100: CROWN,
  streak_4: FLAME,
  streak_12: BOLT,
  streak_26: PEAK,
  disciplines_3: SHAPES,
};
