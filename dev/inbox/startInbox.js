import { once } from 'node:events';
import { listen } from '@hibinoki/server/src/http/listen.js';
import { Eta } from 'eta';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const eta = new Eta({ views: import.meta.dirname });

/** A mail server that delivers nothing: it keeps each mail in `mails`, and shows them on a page. */
export async function startInbox({ host, port }) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _connection, done) =>
      simpleParser(stream).then((mail) => (mails.push(mail), done()), done),
  });
  const socket = smtp.listen(0, host);
  await once(socket, 'listening');

  const showMails = (_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(eta.render('inbox', { mails: mails.toReversed() }));
  };
  const page = await listen(showMails, { host, port });

  return {
    mails,
    url: `http://${host}:${page.port}`,
    smtpUrl: `smtp://${host}:${socket.address().port}`,
    close: () => Promise.all([page.close(), new Promise((resolve) => smtp.close(resolve))]),
  };
}
