// A row is written before its files, so a file without a live row is always rubbish.
import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {PhotoSize} from '@group-fitness/domain/photos';
import type {Job} from '../../platform/feature';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import type {Settings} from '../../platform/settings';
import {inSlices} from '../../platform/slices';
import {settlePhoto} from './settle';

const SIZES: PhotoSize[] = ['full', 'small'];
const PHOTOS_PER_SLICE = 10;

const folderOf = ({DATA_DIR}: Settings): string => join(DATA_DIR, 'photos');
const nameOf = (storagePath: string, size: PhotoSize): string =>
  `${storagePath}.${size}.jpg`;
const pathOf = (
  settings: Settings,
  storagePath: string,
  size: PhotoSize,
): string => join(folderOf(settings), nameOf(storagePath, size));

async function openFolder(settings: Settings): Promise<string> {
  await mkdir(folderOf(settings), {recursive: true, mode: 0o700});
  return folderOf(settings);
}

export async function writePhotoFiles(
  settings: Settings,
  storagePath: string,
  jpegs: Record<PhotoSize, Buffer>,
): Promise<void> {
  await openFolder(settings);
  try {
    for (const size of SIZES)
      await writeFile(pathOf(settings, storagePath, size), jpegs[size], {
        flush: true,
      });
  } catch (error) {
    await removePhotoFiles(settings, storagePath);
    throw error;
  }
}

export function readPhotoFile(
  settings: Settings,
  storagePath: string,
  size: PhotoSize,
): Promise<Buffer> {
  return readFile(pathOf(settings, storagePath, size)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
    },
  );
}

export async function removePhotoFiles(
  settings: Settings,
  storagePath: string,
): Promise<void> {
  for (const size of SIZES)
    await rm(pathOf(settings, storagePath, size), {force: true});
}

async function removeUnwantedFiles({
  read,
  clock,
  settings,
}: Services): Promise<void> {
  // Files are listed before rows, or those of an upload in between would pass for rubbish.
  const folder = await openFolder(settings);
  const names = (await readdir(folder)).filter(name => name.endsWith('.jpg'));
  const rows = await read.db
    .selectFrom('photos')
    .select('storagePath')
    .where('expiresAt', '>', clock())
    .execute();
  const kept = new Set(
    rows.flatMap(({storagePath}) =>
      SIZES.map(size => nameOf(storagePath, size)),
    ),
  );
  for (const name of names)
    if (!kept.has(name)) await rm(join(folder, name), {force: true});
}

/** Also clears up after a crash, and after a tribe or an account took its rows with it. */
export const removeExpiredPhotos: Job = async services => {
  // First, since a full disk lets files go but no row change.
  await removeUnwantedFiles(services);
  await inSlices(services, async tx => {
    const due = tx.db
      .selectFrom('photos')
      .select('id')
      .where('expiresAt', '<=', tx.now)
      .limit(PHOTOS_PER_SLICE);
    const expired = await tx.db
      .deleteFrom('photos')
      .where('id', 'in', due)
      .returningAll()
      .execute();
    for (const photo of expired) await settlePhoto(tx, photo);
    return expired.length === PHOTOS_PER_SLICE;
  });
};
