import {existsSync} from 'node:fs';
import {readdir, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {outboxFolder} from './transport';
import type {Settings} from '../settings';

export async function removeOutboxMail(
  settings: Settings,
  email: string,
): Promise<void> {
  const folder = outboxFolder(settings);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    if (!name.endsWith('.eml')) continue;
    const file = join(folder, name);
    // Whatever watches the folder may have taken the mail meanwhile.
    const mail = await readFile(file, 'utf8').catch(() => '');
    const recipient = /^To:\s+<?([^\s>]+)/m.exec(mail)?.[1];
    // An address such as ana..paz@example.com is written with quotes.
    if (recipient?.replaceAll('"', '') === email) await rm(file, {force: true});
  }
}
