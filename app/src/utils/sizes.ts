import {Dimensions} from 'react-native';

const DESIGN_WIDTH = 390;
const {width, height} = Dimensions.get('window');
const factor = Math.min(
  1.05,
  Math.max(0.85, Math.min(width, height) / DESIGN_WIDTH),
);

/** A length from the design, fitted to this screen within narrow bounds. */
export function scaled(length: number): number {
  return Math.round(length * factor);
}

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: scaled(18),
  xl: scaled(24),
  /** Between a card and the screen's edge. */
  edge: 10,
} as const;

export const radius = {tile: 14, panel: 18, card: 25, bar: 36, pill: 999};

/** The smallest side of anything that can be pressed. */
export const TOUCH_TARGET = 44;

/** The app's width on a tablet or in a wide window. */
export const COLUMN_WIDTH = 520;

/** From this width a week fits in seven columns, and it grows up to the second. */
export const WIDE_FROM = 900;
export const WIDE_WIDTH = 1280;

export const RING_SIZE = scaled(132);
/** How far the ring reaches into the card under it. */
export const RING_OVERLAP = scaled(52);
