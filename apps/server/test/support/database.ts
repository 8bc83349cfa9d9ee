import {randomUUID} from 'node:crypto';
import pg from 'pg';

/** With it, the server's tests run on PostgreSQL, each file in a database of its own; without it, on the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const queryOnce = async (connectionString: string, text: string, values?: unknown[]) => {
  const client = new pg.Client({connectionString});
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
};

export const createTestDatabase = async (clusterUrl = POSTGRES_URL ?? '') => {
  const name = `badge_test_${randomUUID().slice(0, 8)}`;
  await queryOnce(clusterUrl, `create database ${name}`);
  return {url: Object.assign(new URL(clusterUrl), {pathname: name}).href, drop: () => queryOnce(clusterUrl, `drop database ${name} with (force)`)};
};
