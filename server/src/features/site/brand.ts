export const COLORS = {
  text: '#212121',
  muted: '#5F6670',
  action: '#0F6DB6',
  actionSoft: '#E3F3FC',
  indigo: '#2F398F',
  sky: '#00AEEF',
  paleSky: '#6FCDF3',
  page: '#E9EEF3',
  tile: '#F3F5F8',
  amber: '#F3AA3C',
  amberRim: '#FBD89F',
} as const;

export const BRAND = 'Group Fitness';
/** 24 across. */
export const BRAND_MARK = `<circle cx="12" cy="12" r="12" fill="${COLORS.sky}"/><path d="M13.1 3.4 7.1 13.9h4.1v6.7l5.7-10.5h-3.8z" fill="${COLORS.text}"/>`;
