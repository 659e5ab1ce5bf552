import {addColumn, INSTANT, ZERO, type Migration} from './ddl';

export const lateEntries: Migration = async schema => {
  await addColumn(schema, 'attendanceChanges', 'overruled', ZERO);
  await addColumn(schema, 'checkIns', 'affirmedAt', `${INSTANT} default 0`);
  await addColumn(schema, 'workouts', 'standsFor', 'text');
  await schema.db.schema
    .alterTable('weekTotals')
    .dropColumn('countedAt')
    .execute();
};
