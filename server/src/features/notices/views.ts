import type {Notice, NoticeFacts} from '@group-fitness/domain/api/notices';
import {noticeParams} from '@group-fitness/domain/notices';
import {toIso} from '@group-fitness/domain/time';
import type {InferResult} from 'kysely';
import type {Reader} from '../../platform/database/queryRunner';

/** Names are read here, not stored, so that a notice follows a new one. */
export const noticesWithNames = (
  {db}: Reader,
  // eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Kysely infers the row
) =>
  db
    .selectFrom('notices')
    .leftJoin('tribes', 'tribes.id', 'notices.tribeId')
    .leftJoin('users as about', 'about.id', 'notices.aboutUserId')
    .selectAll('notices')
    .select(['tribes.name as tribe', 'tribes.timezone', 'about.name']);

type NoticeRow = InferResult<ReturnType<typeof noticesWithNames>>[number];

export function toNotice(row: NoticeRow): Notice {
  const {id, kind, subject, tribeId} = row;
  const {words, ...stored} = JSON.parse(row.facts) as NoticeFacts & {
    words?: Notice['params'];
  };
  const facts = {
    tribe: row.tribe ?? undefined,
    timezone: row.timezone ?? undefined,
    name: row.name ?? undefined,
    ...stored,
  };
  return {
    id,
    kind,
    params: words ?? noticeParams(kind, facts),
    facts: words ? null : facts,
    subject,
    tribeId,
    createdAt: toIso(row.createdAt),
    read: row.read === 1,
  };
}
