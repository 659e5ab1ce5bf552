import {randomUUID} from 'node:crypto';
import pg from 'pg';

const adminUrl = process.env.TEST_DATABASE_URL;

async function administer(sql) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A PostgreSQL database of its own when TEST_DATABASE_URL is set; else no URL, which means SQLite. */
export async function scratchDatabase() {
  if (!adminUrl) return {url: undefined, drop: async () => {}};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
