import {MAX_IMAGE_MEGABYTES, MAX_IMAGE_MEGAPIXELS} from '../images';
import {MAX_PHOTOS_PER_CLASS, PHOTO_HOURS, POSTING_HOURS} from '../photos';
import type {Messages} from './message';

export const photos = {
  errors: {
    image_too_large: {
      status: 413,
      message: `That photo is over ${MAX_IMAGE_MEGABYTES} MB or ${MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller one.`,
    },
    not_an_image: {
      status: 415,
      message: 'That file is not a JPEG, PNG, WebP or HEIC photo.',
    },
    image_damaged: {
      status: 415,
      message: 'That photo is damaged or cut short. Choose another.',
    },
    posting_closed: {
      status: 422,
      message: `Photos can be posted from the start of a class until ${POSTING_HOURS} hours after its end.`,
    },
    too_many_photos: {
      status: 409,
      message: `A class holds ${MAX_PHOTOS_PER_CLASS} photos. Delete one to post another.`,
    },
  },
  notices: {
    photos_posted: {
      title: 'New class photos',
      body: `{{tribe}} posted photos from {{discipline}}. They go in ${PHOTO_HOURS} hours.`,
      opens: 'album',
    },
    photo_reported: {
      title: 'A photo was reported',
      body: 'A class photo at {{tribe}} is hidden until you delete it or show it again.',
      opens: 'reportedPhoto',
    },
  },
} as const satisfies Messages;
