export const colors = {
  text: '#212121',
  muted: '#5F6670',
  inverse: '#FFFFFF',
  action: '#0F6DB6',
  success: '#007A65',
  danger: '#B4030C',
  warning: '#8A5200',

  actionSoft: '#E3F3FC',
  successSoft: '#E3F5F1',
  dangerSoft: '#FDECEC',
  warningSoft: '#FDF1DC',

  header: '#212121',
  headerEdge: '#D5D7E9',
  indigo: '#2F398F',
  paleSky: '#6FCDF3',
  page: '#E9EEF3',
  card: '#FFFFFF',
  tile: '#F3F5F8',
  outline: '#8B94A0',
  faint: '#C5CCD6',
  scrim: 'rgba(16, 20, 40, 0.55)',

  // For rings, bars and trophies. Too pale to sit behind white text.
  sky: '#00AEEF',
  amber: '#F3AA3C',
  amberRim: '#FBD89F',
} as const;

/** Pairs of ink and ground with a contrast of 4.5 or more. */
export const tints = {
  neutral: {ink: 'muted', ground: colors.tile},
  info: {ink: 'action', ground: colors.actionSoft},
  success: {ink: 'success', ground: colors.successSoft},
  warning: {ink: 'warning', ground: colors.warningSoft},
  danger: {ink: 'danger', ground: colors.dangerSoft},
} as const;

export type ColorName = keyof typeof colors;
export type Tint = keyof typeof tints;
