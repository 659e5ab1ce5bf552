import type {Post} from '@group-fitness/domain/api/community';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {toIso} from '@group-fitness/domain/time';
import {inPage} from '../../platform/database/inPage';
import {numberCursor, pageOf, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/reader';
import {unpackPermissions} from '../../platform/database/values';
import {findMixes} from '../mixes/views';
import {findPolls, withResults} from './polls/views';

export async function readFeed(
  read: Reader,
  userId: string,
  {tribeId, cursor, limit}: OutputOf<'GET /me/feed', 'query'>,
  now: number,
): Promise<Page<Post>> {
  const rows = await read.db
    .selectFrom('memberships as mine')
    .innerJoin('posts', 'posts.tribeId', 'mine.tribeId')
    .innerJoin('tribes', 'tribes.id', 'posts.tribeId')
    .leftJoin('users', 'users.id', 'posts.userId')
    .leftJoin('memberships as theirs', join =>
      join
        .onRef('theirs.userId', '=', 'posts.userId')
        .onRef('theirs.tribeId', '=', 'posts.tribeId'),
    )
    .selectAll('posts')
    .select([
      'users.name',
      'tribes.name as tribeName',
      'mine.role',
      'mine.permissions',
    ])
    .where(eb =>
      eb.and({
        'mine.userId': userId,
        'mine.status': 'active',
        'mine.tribeId': tribeId,
      }),
    )
    // Leaving, or switching celebrations off, hides the earlier ones too.
    .where(eb =>
      eb.or([
        eb('posts.userId', 'is', null),
        eb.and({'theirs.status': 'active', 'users.celebrated': 1}),
      ]),
    )
    .$call(inPage(numberCursor(cursor), limit, ['shownAt', 'posts.id'], 'desc'))
    .execute();

  const [polls, mixes] = await Promise.all([
    findPolls(
      read,
      rows.flatMap(row => row.pollId ?? []),
      userId,
    ),
    findMixes(
      read,
      rows.flatMap(row => row.mixId ?? []),
    ),
  ]);
  return pageOf(
    rows,
    limit,
    row => [row.shownAt, row.id],
    row => {
      const poll = polls.find(({id}) => id === row.pollId);
      const runsPolls = hasAuthority(
        {role: row.role, permissions: unpackPermissions(row.permissions)},
        'community',
      );
      return {
        id: row.id,
        tribeId: row.tribeId,
        shownAt: toIso(row.shownAt),
        celebration: row.celebration
          ? {
              kind: row.celebration,
              name: row.name ?? row.tribeName,
              detail: row.detail ?? '',
            }
          : undefined,
        poll: poll && withResults(poll, runsPolls, now),
        mix: mixes.find(({id}) => id === row.mixId),
      };
    },
  );
}
