import type {Mix} from '@group-fitness/domain/api/mixes';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {sql} from 'kysely';
import {readFitting} from '../../platform/database/fitting';
import {inPage} from '../../platform/database/inPage';
import {numberCursor, pageOf, type Page} from '../../platform/database/paging';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import {toIsoOrNull} from '../../platform/database/values';

const mixes = ({db}: Reader) =>
  db
    .selectFrom('mixes')
    .leftJoin('posts', 'mixId', 'mixes.id')
    .selectAll('mixes')
    .select('shownAt');

function toMix({
  id,
  title,
  playlistUrl,
  tracks,
  shownAt,
}: Tables['mixes'] & {shownAt: number | null}): Mix {
  return {
    id,
    title,
    playlistUrl,
    tracks: JSON.parse(tracks) as Mix['tracks'],
    sharedAt: toIsoOrNull(shownAt),
  };
}

export async function findMixes(read: Reader, ids: string[]): Promise<Mix[]> {
  if (ids.length === 0) return [];
  const rows = await mixes(read).where('mixes.id', 'in', ids).execute();
  return rows.map(toMix);
}

export async function listMixes(
  read: Reader,
  tribeId: string,
  page: OutputOf<'GET /tribes/:id/mixes', 'query'>,
): Promise<Page<Mix>> {
  const {rows, limit} = await readFitting(
    mixes(read)
      .where('mixes.tribeId', '=', tribeId)
      .$call(
        inPage(
          numberCursor(page.cursor),
          page.limit,
          ['createdAt', 'mixes.id'],
          'desc',
        ),
      ),
    sql`length(tracks)`,
    page.limit,
  );
  return pageOf(rows, limit, row => [row.createdAt, row.id], toMix);
}
