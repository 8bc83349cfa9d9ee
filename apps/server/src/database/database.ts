import type {PgDatabase, PgQueryResultHKT} from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. Inside a transaction use nothing else: the embedded database has one connection. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Statement {
  name: string;
  text: string;
}

/** Runs a prepared statement on connections that are kept for scans, so that no slow page or job holds up a gate. */
export type ScanSql = <Row>(statement: Statement, values: unknown[]) => Promise<Row[]>;

export const SCAN_CONNECTIONS = 2;

/** An open database, migrated to this release. */
export interface Database {
  db: Db;
  scanSql: ScanSql;
  close(): Promise<void>;
}

/** The row of a statement that always yields one. */
export const onlyRow = <Row>([row]: Row[]): Row => {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
};
