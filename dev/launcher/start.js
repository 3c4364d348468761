// `npm run dev`: the API, a mail inbox, a print partner and the app in the browser, until Ctrl-C.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { listen } from '@hibinoki/server/src/http/listen.js';
import { StartFailure } from '@hibinoki/server/src/StartFailure.js';
import { pino } from 'pino';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE, seedSampleFamily } from '../sample/seedSampleFamily.js';
import { DATABASE_URL, createDatabaseIfMissing } from './database.js';
import { runExpo } from './runExpo.js';
import { startLocalStack } from './startLocalStack.js';

const DEFAULT_PORTS = { APP_PORT: 8081, PORT: 3000, INBOX_PORT: 8025, PARTNER_PORT: 8026 };

async function freePort(setting) {
  const port = Number(process.env[setting] ?? DEFAULT_PORTS[setting]);
  const probe = await listen(() => {}, { port }).catch(() => {
    throw new StartFailure(
      `Port ${port} is in use: stop what uses it, or set ${setting} to another.`,
    );
  });
  await probe.close();
  return port;
}

async function run() {
  const appPort = await freePort('APP_PORT');
  const ports = {
    api: await freePort('PORT'),
    inbox: await freePort('INBOX_PORT'),
    partner: await freePort('PARTNER_PORT'),
  };
  await createDatabaseIfMissing(DATABASE_URL);
  const stack = await startLocalStack({
    databaseUrl: DATABASE_URL,
    mediaDir: fileURLToPath(new URL('../../.data/media', import.meta.url)),
    log: pino({ level: 'warn' }),
    ports,
  });
  await seedSampleFamily(stack.url);

  const expo = runExpo(['start', '--port', String(appPort)], { EXPO_PUBLIC_API_URL: stack.url });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

  const logins = Object.values(SAMPLE_PEOPLE).map(({ email }) => email);
  console.log(`
Hibinoki is running. Each browser tab is a phone of its own; Ctrl-C stops everything.

  App            http://localhost:${appPort}   (the first load takes a minute)
  Mail inbox     ${stack.inbox.url}
  Print partner  ${stack.partner.url}
  API            ${stack.url}

  Sample logins  ${logins.join('  ')}
  Password       ${SAMPLE_PASSWORD}
`);

  [process.exitCode] = await once(expo, 'exit');
  await stack.close();
}

await run().catch((error) => {
  if (!(error instanceof StartFailure)) throw error;
  console.error(error.message);
  process.exit(1);
});
