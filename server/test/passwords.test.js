import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import { requestCode, requestResetCode } from '../../test/support/mailCodes.js';
import { onAnotherPhone } from '../../test/support/membership.js';
import { until } from '../../test/support/nodePhone.js';
import { PASSWORD, apiClient, newEmail, newPerson } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { hashOf } from '../src/secrets.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);

const newPassword = 'a newer password';
const post = (path, body) => apiClient(server.url).call('post', path, body);
const resetting = ({ user: { email } }, code) =>
  post('/auth/password/reset', { email, code, newPassword });
const assertWrong = (reply) => assertRefused(reply, 400, 'invalid', { code: 'wrongMailCode' });

test('a reset code is stored hashed, works once, and signs out every phone', async () => {
  const aya = await newPerson(server.url);
  const code = await requestResetCode(server, aya);
  const stored = await server.db.one('SELECT code_hash FROM mail_codes WHERE user_id = $1', [
    aya.user.id,
  ]);
  assert.deepEqual(stored.code_hash, hashOf(code));

  const replies = await Promise.all([resetting(aya, code), resetting(aya, code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
  await assertRefused(aya.call('get', '/me'), 401, 'signedOut');
  await assert.rejects(onAnotherPhone(server.url, aya), /wrongCredentials/);
  const again = await onAnotherPhone(server.url, aya, newPassword);
  assert.equal((await again.get('/me')).user.emailConfirmed, true);
});

test('a reset code ends with time, five wrong tries or a change of password', async () => {
  const endings = [
    () => server.clock.skipDays(31 / (24 * 60)),
    (aya, code) =>
      Promise.all(
        [1, 2, 3, 4, 5].map(() =>
          resetting(
            aya,
            code.replace(/./, (digit) => 9 - digit),
          ),
        ),
      ),
    (aya) => aya.post('/me/password', { password: PASSWORD, newPassword }),
  ];
  for (const end of endings) {
    const aya = await newPerson(server.url);
    const code = await requestResetCode(server, aya);
    await end(aya, code);
    await assertWrong(resetting(aya, code));
  }
});

test('a code for another account or another purpose resets nothing', async () => {
  const [aya, ken] = await Promise.all([newPerson(server.url), newPerson(server.url)]);
  await assertWrong(resetting(aya, await requestResetCode(server, ken)));
  await assertWrong(resetting(aya, await requestCode(server, aya)));
});

test('an unknown address gets the same replies, also when mail is down and past the limit', async (t) => {
  const aya = await newPerson(server.url);
  t.mock.method(server.context.mailer, 'send', () => Promise.reject(new Error(aya.user.email)));
  for (const email of [aya.user.email, newEmail()]) {
    for (let ask = 0; ask < 5; ask += 1) {
      assert.deepEqual((await post('/auth/password/code', { email })).body, { ok: true });
    }
    await assertRefused(post('/auth/password/code', { email }), 429, 'tooManyToday');
    await assertWrong(resetting({ user: { email } }, '123456'));
  }
  await until(() => server.logLines.join().includes('code not sent'));
  assert.ok(!server.logLines.join().includes(aya.user.email));
});

test('guesses at a signed-in person’s password share one limit, and sign nobody out', async () => {
  const aya = await newPerson(server.url);
  for (let guess = 0; guess < 10; guess += 1) {
    const reply = aya.call('post', '/me/password', { password: `guess ${guess}`, newPassword });
    await assertRefused(reply, 400, 'invalid', { password: 'wrongPassword' });
  }
  await assertRefused(
    aya.call('post', '/me/deletion', { password: PASSWORD }),
    429,
    'tooManyTries',
  );
  assert.equal((await aya.get('/me')).user.id, aya.user.id);
});
