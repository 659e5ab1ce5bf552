// Pictures drawn for tests, and shortcuts to post them and look for what they leave behind.
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';

/** Red on the left and blue on the right, as a sharp image. */
export function drawPicture(width = 96, height = 64) {
  const half = {
    width: Math.ceil(width / 2),
    height,
    channels: 3,
    background: 'red',
  };
  return sharp({create: half}).extend({
    right: width - half.width,
    background: 'blue',
  });
}

/** The same picture, 96 by 64. sharp cannot write HEIC. */
export const HEIC_PICTURE = Buffer.from(
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUJtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAACJpbG9jAAAAAERAAAEAAQAAAAABZgABAAAAAAAAACkAAAAjaWluZgAAAAAAAQAAABVpbmZlAgAAAAABAABodmMxAAAAAA5waXRtAAAAAAABAAAAwmlwcnAAAACkaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwNgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQGEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoDCBBZbqSSmubgIaDAgAAAMAyAAAAwAIQGIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAGAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAgMAAAAxbWRhdAAAACUoAa8ZgPd8hTf/+KGH/mta/6/gu0//5Z8d8RHn+tWqAHsdK/+A',
  'base64',
);

/** `HEIC_PICTURE` with a colour profile. The offsets are those of that one file. */
export function heicWithProfile(profile) {
  const at = name => HEIC_PICTURE.indexOf(name) - 4;
  const colr = Buffer.concat([Buffer.from('\0\0\0\0colrprof'), profile]);
  colr.writeUInt32BE(colr.length);
  const file = Buffer.from(HEIC_PICTURE);
  const grow = (offset, by) =>
    file.writeUInt32BE(file.readUInt32BE(offset) + by, offset);
  grow(at('ipco'), colr.length);
  grow(at('ipma'), 1);
  for (const offset of [at('meta'), at('iprp'), at('iloc') + 20])
    grow(offset, colr.length + 1);
  // The picture gets a fourth property.
  file[at('ipma') + 18] = 4;
  return Buffer.concat([
    file.subarray(0, at('ipma')),
    colr,
    file.subarray(at('ipma'), at('mdat')),
    Buffer.from([4]),
    file.subarray(at('mdat')),
  ]);
}

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

export async function postPicture(person, session, query = '') {
  const jpeg = await drawPicture().jpeg().toBuffer();
  return person.post(`/classes/${session.id}/photos${query}`, photoForm(jpeg));
}

/** A class under way on Elite, to which its owner and one student have checked in. */
export async function attendedClass(world) {
  const tribe = await world.createTribe({plan: 'elite'});
  const student = await tribe.addStudent('Marta Ruiz');
  const session = await tribe.addClass({inMinutes: 0});
  const tap = await student.post(`/classes/${session.id}/check-ins`);
  await tribe.owner.post(`/classes/${session.id}/check-ins`);
  return {tribe, owner: tribe.owner, student, session, tap};
}

export async function storedPhotos({services, dataDir}) {
  const rows = await services.read.db
    .selectFrom('photos')
    .select('id')
    .execute();
  const files = await readdir(join(dataDir, 'photos')).catch(() => []);
  return {rows: rows.length, files: files.length};
}
