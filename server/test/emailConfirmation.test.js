import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import { mailsTo, requestCode } from '../../test/support/mailCodes.js';
import { newPerson } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);

const confirming = (person, code) => person.call('post', '/me/email/confirm', { code });
const assertWrong = (reply) => assertRefused(reply, 400, 'invalid', { code: 'wrongMailCode' });
const toFullWidth = (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

test('a code confirms its own account once, however it is typed', async () => {
  const [aya, ken] = await Promise.all([newPerson(server.url), newPerson(server.url)]);
  const code = await requestCode(server, aya);
  await assertWrong(confirming(ken, code));
  assert.equal((await aya.get('/me')).user.emailConfirmed, false);

  await confirming(aya, toFullWidth(` ${code.slice(0, 3)}　${code.slice(3)}`));
  assert.equal((await aya.get('/me')).user.emailConfirmed, true);
  await assertWrong(confirming(aya, code));
});

test('a code expires', async () => {
  const aya = await newPerson(server.url);
  const code = await requestCode(server, aya);
  server.clock.skipDays(31 / (24 * 60));
  await assertWrong(confirming(aya, code));
});

test('guesses and mails are both limited', async () => {
  const aya = await newPerson(server.url);
  for (let guess = 0; guess < 10; guess += 1) await assertWrong(confirming(aya, `00000${guess}`));
  await assertRefused(confirming(aya, await requestCode(server, aya)), 429, 'tooManyTries');
  await Promise.all([1, 2, 3, 4].map(() => aya.call('post', '/me/email/code')));
  assert.equal(mailsTo(server, aya).length, 3);
});

test('when mail is down the person is told, and the code that they have still works', async (t) => {
  const aya = await newPerson(server.url);
  const code = await requestCode(server, aya);
  t.mock.method(server.context.mailer, 'send', () => Promise.reject(new Error(aya.user.email)));
  await assertRefused(aya.call('post', '/me/email/code'), 503, 'codeNotSent');
  assert.equal((await confirming(aya, code)).status, 200);
  assert.ok(!server.logLines.join().includes(aya.user.email));
});
