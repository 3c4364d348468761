import { readSettings } from '@hibinoki/server/src/settings.js';
import { startServer } from '@hibinoki/server/src/startServer.js';
import { startInbox } from '../inbox/startInbox.js';
import { startPrintPartner } from '../printPartner/startPrintPartner.js';

const HOST = '127.0.0.1';

/** The real server on this machine, with stand-ins for what it calls. A port of 0 is any free one. */
export async function startLocalStack({ databaseUrl, mediaDir, ports = {}, ...serverOptions }) {
  const inbox = await startInbox({ host: HOST, port: ports.inbox ?? 0 });
  const partner = await startPrintPartner({ host: HOST, port: ports.partner ?? 0 });
  const settings = readSettings({
    HOST,
    PORT: String(ports.api ?? 0),
    PUBLIC_URL: `http://${HOST}`,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Hibinoki <hello@hibinoki.test>',
    SUPPORT_EMAIL: 'support@hibinoki.test',
    PRINT_PARTNER_URL: partner.url,
    PRINT_PARTNER_SECRET: partner.secret,
  });
  const server = await startServer({ settings, ...serverOptions });
  // The port is known only now.
  settings.PUBLIC_URL += `:${server.port}`;

  return {
    url: settings.PUBLIC_URL,
    context: server.context,
    inbox,
    partner,
    close: () => server.close().then(inbox.close).then(partner.close),
  };
}
