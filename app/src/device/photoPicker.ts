import {Platform} from 'react-native';
import {
  clean,
  cleanSingle,
  openCamera,
  openPicker,
  type Image,
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import {PHOTO_LONG_EDGE, PHOTO_QUALITY} from './photoSize';

export interface PickedPhoto {
  /** For an Image, until `discard`. */
  previewUri: string;
  appendTo: (form: FormData, field: string) => void;
  /** Removes the temporary copy. Call it once the photo is sent or dropped. */
  discard: () => Promise<void>;
}

export type PickOutcome =
  | {
      status: 'picked';
      photos: PickedPhoto[];
      /** How many were chosen beyond the limit. */ leftOut: number;
    }
  | {status: 'cancelled'}
  | {status: 'denied'}
  /** No camera, or a file that the phone cannot read. */
  | {status: 'failed'};

export interface PhotoPicker {
  /** Up to `limit` photos. In a browser, call it straight from a press. */
  fromLibrary: (limit: number) => Promise<PickOutcome>;
  fromCamera: () => Promise<PickOutcome>;
}

const SHRUNK = {
  mediaType: 'photo',
  compressImageMaxWidth: PHOTO_LONG_EDGE,
  compressImageMaxHeight: PHOTO_LONG_EDGE,
  compressImageQuality: PHOTO_QUALITY,
  forceJpg: true,
} as const;

const REFUSALS: Partial<Record<PickerErrorCode, 'cancelled' | 'denied'>> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
  E_NO_CAMERA_PERMISSION: 'denied',
};

function pickedPhoto({path, mime}: Image): PickedPhoto {
  const uri = path.startsWith('/') ? `file://${path}` : path;
  // React Native's FormData reads a file by its address, in place of a Blob.
  const file = {uri, type: mime, name: 'photo.jpg'} as unknown as Blob;
  return {
    previewUri: uri,
    appendTo: (form, field) => form.append(field, file),
    // The system may have emptied its temporary folder already.
    discard: () => cleanSingle(path).catch(() => {}),
  };
}

/**
 * Android keeps a full-size copy in the app's own folders and does not say
 * where: beside the shrunk one, in cache/temp, or in the folder of `clean`.
 */
async function removeFullSizeCopies(images: Image[]) {
  const copies = images.flatMap(({path, filename}) => {
    const [, appFolder] = /^(.*)\/files\/Pictures\/[^/]+$/.exec(path) ?? [];
    return appFolder && filename
      ? ['files/Pictures', 'cache/temp']
          .map(folder => `${appFolder}/${folder}/${filename}`)
          .filter(copy => copy !== path)
      : [];
  });
  await Promise.allSettled([clean(), ...copies.map(copy => cleanSingle(copy))]);
}

async function outcomeOf(
  picking: Promise<Image | Image[]>,
  limit: number,
): Promise<PickOutcome> {
  try {
    const images = [await picking].flat();
    if (Platform.OS === 'android') {
      await removeFullSizeCopies(images);
    }
    const photos = images.map(pickedPhoto);
    // The file chooser of older Androids does not keep to a limit.
    await Promise.all(photos.splice(limit).map(extra => extra.discard()));
    return {status: 'picked', photos, leftOut: images.length - photos.length};
  } catch (error) {
    const {code} = error as {code: PickerErrorCode};
    return {status: REFUSALS[code] ?? 'failed'};
  }
}

export const photoPicker: PhotoPicker = {
  fromLibrary: limit =>
    outcomeOf(
      openPicker({...SHRUNK, multiple: limit > 1, maxFiles: limit}),
      limit,
    ),
  fromCamera: () => outcomeOf(openCamera(SHRUNK), 1),
};
