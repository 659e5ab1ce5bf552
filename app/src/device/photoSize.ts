import {PHOTO_EDGES} from '@group-fitness/domain/photos';

export const PHOTO_LONG_EDGE = PHOTO_EDGES.full;
export const PHOTO_QUALITY = 0.8;
