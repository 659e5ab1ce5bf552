import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {lockUser} from '../../platform/database/locks';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import type {Settings} from '../../platform/settings';

export const AVATAR_SIZE = {edge: 512, square: true} as const;

const pathOf = ({DATA_DIR}: Settings, avatarId: string): string =>
  join(DATA_DIR, 'avatars', `${avatarId}.jpg`);

/** Null if it was replaced a moment ago. */
export function readAvatar(
  settings: Settings,
  avatarId: string,
): Promise<Buffer | null> {
  return readFile(pathOf(settings, avatarId)).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null;
      throw error;
    },
  );
}

export async function requireAvatar(
  settings: Settings,
  avatarId: string | null,
): Promise<Buffer> {
  const jpeg = avatarId && (await readAvatar(settings, avatarId));
  if (!jpeg) throw new Refusal('not_found');
  return jpeg;
}

export async function removeAvatarFile(
  settings: Settings,
  avatarId: string | null,
): Promise<void> {
  if (avatarId) await rm(pathOf(settings, avatarId), {force: true});
}

export async function setAvatarId(
  {write, settings}: Services,
  userId: string,
  avatarId: string | null,
): Promise<void> {
  const before = await write(async tx => {
    const user = await lockUser(tx, userId);
    await tx.db
      .updateTable('users')
      .set({avatarId})
      .where('id', '=', userId)
      .execute();
    tx.changed('account', {userIds: [userId]});
    return user.avatarId;
  });
  await removeAvatarFile(settings, before);
}

export async function replaceAvatar(
  services: Services,
  userId: string,
  jpeg: Buffer,
): Promise<{avatarId: string}> {
  const avatarId = randomUUID();
  const path = pathOf(services.settings, avatarId);
  await mkdir(dirname(path), {recursive: true, mode: 0o700});
  try {
    await writeFile(path, jpeg, {flush: true});
    await setAvatarId(services, userId, avatarId);
  } catch (error) {
    await rm(path, {force: true});
    throw error;
  }
  return {avatarId};
}
