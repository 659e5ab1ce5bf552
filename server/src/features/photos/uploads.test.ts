import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect} from 'vitest';
import {
  attendedClass,
  drawPicture,
  HEIC_PICTURE,
  heicWithProfile,
  photoForm,
  storedPhotos,
} from '../../../test/photos';
import {test} from '../../../test/worldTest';

async function roundTrip({owner, session}, bytes, query = '') {
  const {id} = await owner.post(
    `/classes/${session.id}/photos`,
    photoForm(bytes),
  );
  return owner.get(`/photos/${id}${query}`);
}

/** Such as "jpeg 96×64 red", with the colour of the top left corner. */
async function describeImage(bytes) {
  const {format, width, height} = await sharp(bytes).metadata();
  const [red, , blue] = await sharp(bytes).raw().toBuffer();
  const colour =
    red > 200 ? (blue > 200 ? 'white' : 'red') : blue > 200 ? 'blue' : 'dark';
  return `${format} ${width}×${height} ${colour}`;
}

test('any accepted file is served as an upright JPEG, shrunk and never enlarged', async ({
  world,
}) => {
  const studio = await attendedClass(world);
  const turned = orientation =>
    drawPicture().withMetadata({orientation}).jpeg().toBuffer();
  const clear = sharp({
    create: {width: 8, height: 8, channels: 4, background: '#0000'},
  });
  for (const [bytes, expected, query] of [
    [drawPicture(3000, 2000).jpeg().toBuffer(), 'jpeg 1600×1067 red'],
    [
      drawPicture(3000, 2000).jpeg().toBuffer(),
      'jpeg 800×534 red',
      '?size=small',
    ],
    [drawPicture().png().toBuffer(), 'jpeg 96×64 red'],
    [drawPicture().webp().toBuffer(), 'jpeg 96×64 red'],
    [HEIC_PICTURE, 'jpeg 96×64 red'],
    [clear.png().toBuffer(), 'jpeg 8×8 white'],
    [turned(3), 'jpeg 96×64 blue'],
    [turned(6), 'jpeg 64×96 red'],
    [turned(8), 'jpeg 64×96 blue'],
  ])
    expect(
      await describeImage(await roundTrip(studio, await bytes, query)),
    ).toBe(expected);
});

test("a HEIC's colours are converted from its profile", async ({world}) => {
  const {icc} = await sharp(
    await drawPicture().withIccProfile('p3').jpeg().toBuffer(),
  ).metadata();
  // Red and blue change places, which no rounding could hide.
  const [red, blue] = [icc.indexOf('rXYZ'), icc.indexOf('bXYZ')];
  icc.write('b', red);
  icc.write('r', blue);
  const served = await roundTrip(
    await attendedClass(world),
    heicWithProfile(icc),
  );
  expect(await describeImage(served)).toBe('jpeg 96×64 blue');
  expect((await sharp(served).metadata()).icc).toBeUndefined();
});

test('GPS and other tags are in neither the stored nor the served bytes', async ({
  world,
}) => {
  const tagged = await drawPicture()
    .withExif({
      IFD0: {Artist: 'Olga Owner'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1'},
    })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  expect(tagged.includes('Olga Owner')).toBe(true);
  const served = await roundTrip(await attendedClass(world), tagged);
  const folder = join(world.dataDir, 'photos');
  const stored = await Promise.all(
    (await readdir(folder)).map(name => readFile(join(folder, name))),
  );
  expect(stored).toHaveLength(2);
  for (const bytes of [served, ...stored]) {
    const {exif, icc, xmp, iptc} = await sharp(bytes).metadata();
    expect(exif ?? icc ?? xmp ?? iptc).toBeUndefined();
  }
});

test('a bad file is refused with the reason and leaves nothing behind', async ({
  world,
}) => {
  const {owner, session} = await attendedClass(world);
  const jpeg = await drawPicture(1200, 800).jpeg().toBuffer();
  const png = await drawPicture(1200, 800).png().toBuffer();
  // Only the header says 8000 by 8000, so decoding it would give another answer.
  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE(
    8000 * 0x10001,
    jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5,
  );
  const paddedTo = bytes => Buffer.concat([jpeg], bytes);
  const limit = 25 * 1024 * 1024;

  for (const [name, body, expected] of [
    ['text', photoForm('not a photo'), '415 not_an_image'],
    ['empty', photoForm(''), '415 not_an_image'],
    [
      'SVG',
      photoForm(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      '415 not_an_image',
    ],
    [
      'GIF',
      photoForm(await drawPicture().gif().toBuffer()),
      '415 not_an_image',
    ],
    [
      'half a JPEG',
      photoForm(jpeg.subarray(0, jpeg.length / 2)),
      '415 image_damaged',
    ],
    [
      'half a PNG',
      photoForm(png.subarray(0, png.length / 2)),
      '415 image_damaged',
    ],
    [
      'most of a HEIC',
      photoForm(HEIC_PICTURE.subarray(0, -10)),
      '415 image_damaged',
    ],
    ['64 megapixels', photoForm(huge), '413 image_too_large'],
    ['a byte too many', photoForm(paddedTo(limit + 1)), '413 image_too_large'],
    ['far too many', photoForm(paddedTo(limit + 1e6)), '413 image_too_large'],
    ['another field', photoForm(paddedTo(1e6), 'picture'), '400 invalid_input'],
    ['no file', new FormData(), '400 invalid_input'],
    ['JSON', {photo: 'x'}, '415 unsupported_type'],
  ])
    expect(
      await owner.outcome('POST', `/classes/${session.id}/photos`, body),
      name,
    ).toBe(expected);
  expect(await storedPhotos(world)).toEqual({rows: 0, files: 0});
  expect(
    await owner.outcome(
      'POST',
      `/classes/${session.id}/photos`,
      photoForm(paddedTo(limit)),
    ),
  ).toBe('201');
});

test('a form that ends in the middle of its file is refused', async ({
  world,
}) => {
  const {owner, session} = await attendedClass(world);
  const whole = new Response(photoForm(await drawPicture().jpeg().toBuffer()));
  const response = await fetch(
    `${world.url}/api/v1/classes/${session.id}/photos`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.token}`,
        'content-type': whole.headers.get('content-type'),
      },
      body: (await whole.arrayBuffer()).slice(0, -100),
    },
  );
  expect(response.status).toBe(400);
});
