import {searchKey} from '@group-fitness/domain/search';
import type {Migration} from './ddl';

/** Keys used to keep punctuation, and letters such as ø and æ. */
export const searchKeys: Migration = async ({db}) => {
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'searchName'])
    .execute();
  for (const {id, name, searchName} of users)
    if (searchKey(name) !== searchName)
      await db
        .updateTable('users')
        .set({searchName: searchKey(name)})
        .where('id', '=', id)
        .execute();
};
