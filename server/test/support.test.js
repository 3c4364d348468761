import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import { newPerson } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);

test('a message reaches support once and as plain text, through an outage and repeats', async (t) => {
  const aya = await newPerson(server.url);
  const message = 'Bcc: other@hibinoki.test\n\n<b>写真</b>が届きません';
  const key = { 'Idempotency-Key': randomUUID() };
  const sending = () => aya.call('post', '/support', { topic: 'problem', message }, key);

  t.mock.method(server.context.mailer, 'send', () => Promise.reject(new Error()), { times: 1 });
  await assertRefused(sending(), 503, 'messageNotSent');
  await Promise.all([sending(), sending(), sending()]);

  const [mail, ...others] = server.inbox.mails;
  assert.deepEqual(others, []);
  assert.deepEqual(
    [mail.to.text, mail.replyTo.text, mail.subject, mail.html],
    ['support@hibinoki.test', aya.user.email, 'Hibinoki support: problem', false],
  );
  assert.ok(mail.text.includes(message));
});
