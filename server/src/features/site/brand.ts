import {LIGHT} from '@group-fitness/domain/palette';

export const BRAND = 'Group Fitness';
/** 24 across. */
export const BRAND_MARK = `<circle cx="12" cy="12" r="12" fill="${LIGHT.progress}"/><path d="M13.1 3.4 7.1 13.9h4.1v6.7l5.7-10.5h-3.8z" fill="${LIGHT.text}"/>`;
