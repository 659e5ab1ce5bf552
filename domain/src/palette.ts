// Every colour of the app and the server's pages, named for its role so that another look can fill the same names.
export const LIGHT = {
  text: '#212121',
  muted: '#5F6670',
  /** On the header, the gradient and filled controls. */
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
  /** The gradient runs from the top through `action` and the haze to `page`. */
  backdropTop: '#2F398F',
  backdropHaze: '#6FCDF3',
  page: '#E9EEF3',
  /** Beside the column, in a wide window. */
  surround: '#C9D0DA',
  card: '#FFFFFF',
  tile: '#F3F5F8',
  outline: '#8B94A0',
  faint: '#C5CCD6',
  scrim: 'rgba(16, 20, 40, 0.55)',
  shadow: 'rgba(16, 20, 40, 0.12)',
  deepShadow: 'rgba(16, 20, 40, 0.35)',

  // Too pale to sit behind white text.
  progress: '#00AEEF',
  reward: '#F3AA3C',
  rewardRim: '#FBD89F',
};

export type Palette = typeof LIGHT;
