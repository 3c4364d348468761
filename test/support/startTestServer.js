import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DATABASE_URL, administer, createDatabase } from '@hibinoki/dev/launcher/database.js';
import { startLocalStack } from '@hibinoki/dev/launcher/startLocalStack.js';
import { pino } from 'pino';
import { createClock } from './createClock.js';

/** An empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const address = new URL(DATABASE_URL);
  address.pathname = `hibinoki_test_${randomBytes(6).toString('hex')}`;
  const url = address.href;
  await createDatabase(url);
  return { url, drop: () => administer(url, (name) => `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** The real server with its own database, media folder, inbox, print partner, clock and log. */
export async function startTestServer() {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'hibinoki-media-'));
  const clock = createClock();
  const logLines = [];
  const log = pino({}, { write: (line) => logLines.push(line) });
  const stack = await startLocalStack({
    databaseUrl: database.url,
    mediaDir,
    log,
    now: clock.now,
    // A test runs a job itself, at a moment of its choosing.
    jobs: [],
  });

  async function close() {
    await stack.close();
    await database.drop();
    await rm(mediaDir, { recursive: true });
  }
  return {
    ...stack,
    db: stack.context.db,
    databaseUrl: database.url,
    mediaDir,
    clock,
    logLines,
    close,
  };
}
