import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartFailure } from '../StartFailure.js';
import { connectionOptions } from './connectionOptions.js';

export async function migrate(databaseUrl, log) {
  const dbClient = new pg.Client(connectionOptions(databaseUrl));
  await dbClient.connect().catch(({ message, code }) => {
    throw new StartFailure(`Cannot use PostgreSQL (${message || code}). Check DATABASE_URL.`);
  });
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      // Several processes may start at once.
      advisoryLockMode: 'wait',
      log: (line) => log.debug(line),
    });
  } finally {
    await dbClient.end();
  }
}
