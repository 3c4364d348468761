import { connectionOptions } from '@hibinoki/server/src/database/connectionOptions.js';
import { StartFailure } from '@hibinoki/server/src/StartFailure.js';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/hibinoki_dev';

async function runOn(options, sql) {
  const client = new pg.Client(options);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function explain({ message, code }) {
  throw new StartFailure(
    `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL to ` +
      'postgres://user:password@host/hibinoki_dev for a user who may create databases.',
  );
}

/** Runs `statement(quotedName)` about the database at `url`, from outside that database. */
export function administer(url, statement) {
  const options = connectionOptions(url);
  const sql = statement(pg.escapeIdentifier(options.database));
  return runOn({ ...options, database: 'postgres' }, sql).catch(explain);
}

export const createDatabase = (url) =>
  administer(url, (name) => `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);

export const createDatabaseIfMissing = (url) =>
  runOn(connectionOptions(url), 'SELECT 1').catch((error) =>
    error.code === NO_SUCH_DATABASE ? createDatabase(url) : explain(error),
  );
