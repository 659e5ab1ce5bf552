import {createTable, INSTANT, partOf, TEXT, type Migration} from './ddl';

export const billing: Migration = async schema => {
  const holding = {userId: partOf('users'), plan: TEXT, expiresAt: INSTANT};
  await createTable(schema, 'planGrants', holding, {
    primary: ['userId', 'plan'],
  });
  await createTable(
    schema,
    'subscriptions',
    {
      ...holding,
      store: TEXT,
      reference: TEXT,
      storeProductId: TEXT,
      graceUntil: INSTANT,
      periodStart: INSTANT,
      asOf: INSTANT,
      recheckAt: 'bigint',
    },
    {primary: ['store', 'reference'], indexes: [['userId'], ['recheckAt']]},
  );
};
