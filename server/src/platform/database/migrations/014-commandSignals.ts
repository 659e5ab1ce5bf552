import {createTable, ID, TEXT, type Migration} from './ddl';

export const commandSignals: Migration = schema =>
  createTable(schema, 'commandSignals', {id: ID, signals: TEXT});
