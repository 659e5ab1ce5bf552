// Without a mail server, each mail is a file whose name starts with when it was written.
import {existsSync} from 'node:fs';
import {readdir, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {CONFIRMATION_LINK_DAYS} from '@group-fitness/domain/limits';
import {DAY} from '@group-fitness/domain/time';
import type {Job} from '../feature';
import type {Settings} from '../settings';

/** Until the longest-lived link in one has expired. */
const KEPT_FOR = CONFIRMATION_LINK_DAYS * DAY;

export function outboxFolder(settings: Settings): string {
  return join(settings.DATA_DIR, 'outbox');
}

async function listOutbox(
  settings: Settings,
): Promise<{file: string; writtenAt: number}[]> {
  const folder = outboxFolder(settings);
  const names = existsSync(folder) ? await readdir(folder) : [];
  return names
    .filter(name => /^\d+-.*\.(eml|part)$/.test(name))
    .map(name => ({file: join(folder, name), writtenAt: parseInt(name)}));
}

export async function removeOutboxMail(
  settings: Settings,
  email: string,
): Promise<void> {
  for (const {file} of await listOutbox(settings)) {
    // Whatever watches the folder may have taken the mail meanwhile.
    const mail = await readFile(file, 'utf8').catch(() => '');
    const recipient = /^To:\s+<?([^\s>]+)/m.exec(mail)?.[1];
    // An address such as ana..paz@example.com is written with quotes.
    if (recipient?.replaceAll('"', '') === email) await rm(file, {force: true});
  }
}

/** Mail that a wrong clock dated far ahead goes too. */
export const pruneOutbox: Job = async ({settings, clock}) => {
  for (const {file, writtenAt} of await listOutbox(settings))
    if (Math.abs(clock() - writtenAt) > KEPT_FOR) await rm(file, {force: true});
};
