import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY = new URL('../../server/index.js', import.meta.url);

const SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://hibinoki.test',
  MAIL_FROM: 'hello@hibinoki.test',
  SUPPORT_EMAIL: 'support@hibinoki.test',
};

/**
 * Runs `npm start`'s entry in a process of its own, on a test server's database, media and inbox.
 * `listening` gives its address, and `ended` its `{ exitCode, stderr }`.
 */
export function spawnServer(
  { databaseUrl, mediaDir, inbox },
  { entry = PRODUCTION_ENTRY, ...settings } = {},
) {
  const shared = { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, SMTP_URL: inbox.smtpUrl };
  const env = { ...process.env, ...SETTINGS, ...shared, ...settings };
  const child = spawn(process.execPath, [fileURLToPath(entry)], { env });

  const listening = new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"listening"')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
    });
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  const stop = (signal) => (child.kill(signal), ended);
  return { pid: child.pid, listening, ended, stop };
}
