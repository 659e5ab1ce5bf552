import {createTable, INSTANT, type Migration, partOf, TEXT} from './ddl';

export const emailChanges: Migration = schema =>
  createTable(
    schema,
    'emailChanges',
    {userId: partOf('users'), email: TEXT, tokenHash: TEXT, expiresAt: INSTANT},
    {primary: ['userId'], unique: [['tokenHash']]},
  );
