import {createTable, ID, partOf, TEXT, type Migration} from './ddl';

export const fees: Migration = schema =>
  createTable(
    schema,
    'fees',
    {
      id: ID,
      tribeId: partOf('tribes'),
      membershipId: partOf('memberships'),
      userId: partOf('users'),
      amountMinor: 'bigint not null',
      currency: TEXT,
      period: TEXT,
      status: TEXT,
      note: TEXT,
    },
    {
      indexes: [
        ['tribeId', 'period', 'id'],
        ['tribeId', 'status', 'period'],
        ['userId', 'period', 'id'],
        ['membershipId'],
      ],
    },
  );
