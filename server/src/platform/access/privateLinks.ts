import type {Reader} from '../database/queryRunner';
import type {Tables} from '../database/tables/all';
import type {Transaction} from '../database/transaction';
import {newToken} from '../tokens';

type LinkKind = Tables['privateLinks']['kind'];

export async function privateLinkOf(
  {db}: Reader,
  userId: string,
  kind: LinkKind,
): Promise<string | undefined> {
  const link = await db
    .selectFrom('privateLinks')
    .select('token')
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  return link?.token;
}

/** The id of the person behind a token from an address, which may be anything. */
export async function privateLinkOwner(
  {db}: Reader,
  token: string,
  kind: LinkKind,
): Promise<string | undefined> {
  if (!/^[\w-]+$/.test(token)) return undefined;
  const link = await db
    .selectFrom('privateLinks')
    .select('userId')
    .where('token', '=', token)
    .where('kind', '=', kind)
    .executeTakeFirst();
  return link?.userId;
}

/** Makes a new address; the one before it stops working. */
export async function replacePrivateLink(
  {db}: Transaction,
  userId: string,
  kind: LinkKind,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('privateLinks')
    .values({token, userId, kind})
    .onConflict(conflict =>
      conflict.columns(['userId', 'kind']).doUpdateSet({token}),
    )
    .execute();
  return token;
}

export async function removePrivateLink(
  {db}: Transaction,
  userId: string,
  kind: LinkKind,
): Promise<void> {
  await db
    .deleteFrom('privateLinks')
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .execute();
}
