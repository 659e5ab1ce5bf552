import type {Celebration, Post} from '@group-fitness/domain/api/community';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import type {CelebrationKind} from '@group-fitness/domain/community';
import {toIso} from '@group-fitness/domain/time';
import {TROPHIES} from '@group-fitness/domain/trophies';
import {sql} from 'kysely';
import {readFitting} from '../../platform/database/fitting';
import {inPage} from '../../platform/database/inPage';
import {numberCursor, pageOf, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import {unpackPermissions} from '../../platform/database/values';
import {findMixes} from '../mixes/views';
import {findPolls, withResults} from './polls/views';

function toCelebration(
  kind: CelebrationKind,
  name: string,
  fact: string | null,
): Celebration {
  if (fact === null) return {kind, name, detail: '', facts: {}};
  if (kind === 'studentOfMonth')
    return {kind, name, detail: fact, facts: {month: fact}};
  if (kind !== 'trophy')
    return {kind, name, detail: fact, facts: {count: Number(fact)}};
  const title = TROPHIES.find(({code}) => code === fact)?.title;
  return {kind, name, detail: title ?? fact, facts: {trophy: fact}};
}

export async function readFeed(
  read: Reader,
  userId: string,
  {tribeId, ...page}: OutputOf<'GET /me/feed', 'query'>,
  now: number,
): Promise<Page<Post>> {
  const posts = read.db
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
    .where('shownAt', '<=', now)
    // Leaving, or switching celebrations off, hides the earlier ones too.
    .where(eb =>
      eb.or([
        eb('posts.userId', 'is', null),
        eb.and({'theirs.status': 'active', 'users.celebrated': 1}),
      ]),
    )
    .$call(
      inPage(
        numberCursor(page.cursor),
        page.limit,
        ['shownAt', 'posts.id'],
        'desc',
      ),
    );
  const {rows, limit} = await readFitting(
    posts,
    sql`(select length(tracks) from mixes where mixes.id = posts."mixId")`,
    page.limit,
  );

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
      const rights = {
        role: row.role,
        permissions: unpackPermissions(row.permissions),
      };
      return {
        id: row.id,
        tribeId: row.tribeId,
        shownAt: toIso(row.shownAt),
        celebration: row.celebration
          ? toCelebration(row.celebration, row.name ?? row.tribeName, row.fact)
          : undefined,
        poll: poll && withResults(poll, rights, now),
        mix: mixes.find(({id}) => id === row.mixId),
      };
    },
  );
}
