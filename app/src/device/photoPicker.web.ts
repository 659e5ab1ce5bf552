import type {PhotoPicker, PickedPhoto, PickOutcome} from './photoPicker';
import {PHOTO_LONG_EDGE, PHOTO_QUALITY} from './photoSize';

async function shrink(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_LONG_EDGE / Math.max(image.width, image.height),
  );
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    return file;
  }
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY});
}

async function pickedPhoto(file: File): Promise<PickedPhoto> {
  // What the browser cannot decode, such as HEIC, is for the server to judge.
  const blob = await shrink(file).catch(() => file);
  const previewUri = URL.createObjectURL(blob);
  return {
    previewUri,
    appendTo: (form, field) => form.append(field, blob, 'photo.jpg'),
    discard: () => Promise.resolve(URL.revokeObjectURL(previewUri)),
  };
}

async function pick(limit: number, camera: boolean): Promise<PickOutcome> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic,.heif';
  input.multiple = limit > 1;
  input.hidden = true;
  if (camera) {
    input.setAttribute('capture', 'environment');
  }
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const files = [...(input.files ?? [])];
  const photos: PickedPhoto[] = [];
  // One at a time: a decoded photo takes about 50 MB.
  for (const file of files.slice(0, limit)) {
    photos.push(await pickedPhoto(file));
  }
  return photos.length > 0
    ? {status: 'picked', photos, leftOut: files.length - photos.length}
    : {status: 'cancelled'};
}

export const photoPicker: PhotoPicker = {
  fromLibrary: limit => pick(limit, false),
  fromCamera: () => pick(1, true),
};
