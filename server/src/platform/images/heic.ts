import {createRequire} from 'node:module';
import type decode from 'heic-decode';
import {Piscina} from 'piscina';
import sharp, {type Sharp} from 'sharp';

type Pixels = Awaited<ReturnType<typeof decode>>;

/** The file is a run of boxes that each start with their length. The decoder would fill what is missing with black. */
function isCutShort(file: Buffer): boolean {
  for (let at = 0; at + 16 <= file.length;) {
    const stated = file.readUInt32BE(at);
    // 1 means that a longer number follows the box's name, and 0 "to the end".
    const length = stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated;
    const holdsPixels = file.toString('latin1', at + 4, at + 8) === 'mdat';
    if (holdsPixels) return at + length > file.length;
    at += Math.max(length, 8);
  }
  return true;
}

const PROFILE_BYTES_PER_SEGMENT = 65_000;

/** sharp converts to sRGB from a profile inside a file, and raw pixels can carry none. So they pass through a JPEG. */
async function withProfile(pixels: Sharp, profile: Buffer): Promise<Sharp> {
  const jpeg = await pixels
    .flatten({background: 'white'})
    .jpeg({quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false})
    .toBuffer();
  const count = Math.ceil(profile.length / PROFILE_BYTES_PER_SEGMENT);
  const segments = Array.from({length: count}, (_, index) => {
    const segment = Buffer.concat([
      Buffer.from('\xff\xe2\0\0ICC_PROFILE\0', 'latin1'),
      Buffer.from([index + 1, count]),
      profile.subarray(
        index * PROFILE_BYTES_PER_SEGMENT,
        (index + 1) * PROFILE_BYTES_PER_SEGMENT,
      ),
    ]);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
  return sharp(
    Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]),
  );
}

/**
 * sharp's prebuilt binary cannot decode HEIC. The decoder that can blocks its
 * thread for a second or more and never gives its memory back, so each image
 * gets a thread that ends with it.
 */
export async function decodeHeic(
  buffer: Buffer,
  profile?: Buffer,
): Promise<Sharp> {
  if (isCutShort(buffer)) throw new Error('The HEIC file is cut short');
  const thread = new Piscina<{buffer: Buffer}, Pixels>({
    filename: createRequire(import.meta.url).resolve('heic-decode'),
    minThreads: 1,
    maxThreads: 1,
  });
  try {
    const {data, width, height} = await thread.run({buffer});
    const pixels = sharp(data, {raw: {width, height, channels: 4}});
    return profile ? await withProfile(pixels, profile) : pixels;
  } finally {
    await thread.destroy();
  }
}
