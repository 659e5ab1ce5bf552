import {MAX_IMAGE_MEGAPIXELS} from '@group-fitness/domain/images';
import pLimit from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import {Lanes} from '../lanes';
import {Refusal} from '../refusal';
import {decodeHeic} from './heic';

export interface ImageSize {
  /** The longest side, in pixels. A smaller image is never enlarged. */
  edge: number;
  /** Crops to the middle, as for an avatar. */
  square?: true;
}

export interface CleanImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

const JPEG_QUALITY = 82;

// No image is opened twice, so the cache would only keep people's photos in memory.
sharp.cache(false);
// Bounds memory, and leaves the other cores to check-ins. One person gets only one of the two places.
const decoding = pLimit(2);
const senders = new Lanes(1);

const refuseAs = (code: 'not_an_image' | 'image_damaged') => (): never => {
  throw new Refusal(code);
};

/** Judges the header before any pixel is decoded. */
async function openImage(bytes: Buffer): Promise<Sharp> {
  if (bytes.length === 0) throw new Refusal('not_an_image');
  const image = sharp(bytes, {limitInputPixels: false, failOn: 'error'});
  const {format, compression, width, height, icc} = await image
    .metadata()
    .catch(refuseAs('not_an_image'));
  const isHeic = compression === 'hevc';
  if (!isHeic && !['jpeg', 'png', 'webp'].includes(format))
    throw new Refusal('not_an_image');
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6)
    throw new Refusal('image_too_large');
  return isHeic
    ? decodeHeic(bytes, icc).catch(refuseAs('image_damaged'))
    : image;
}

async function redraw(
  image: Sharp,
  {edge, square}: ImageSize,
): Promise<CleanImage> {
  const {width, height} = await image.metadata();
  const side = square ? Math.min(edge, width, height) : edge;
  const {data, info} = await image
    .autoOrient()
    .resize(side, side, {
      fit: square ? 'cover' : 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer({resolveWithObject: true})
    .catch(refuseAs('image_damaged'));
  return {jpeg: data, width: info.width, height: info.height};
}

/** An upright JPEG with no metadata. `load` is called only when it is this image's turn. */
export function cleanImage(
  senderId: string,
  load: () => Buffer | Promise<Buffer>,
  size: ImageSize,
): Promise<CleanImage> {
  return senders.run(senderId, () =>
    decoding(async () => redraw(await openImage(await load()), size)),
  );
}
