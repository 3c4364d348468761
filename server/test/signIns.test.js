import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../../test/support/assertRefused.js';
import { onAnotherPhone } from '../../test/support/membership.js';
import {
  PASSWORD,
  apiClient,
  careFields,
  logCare,
  newFamily,
  newPerson,
  pull,
} from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';

const server = await startTestServer();
after(server.close);

const signIn = (email, password) =>
  apiClient(server.url).call('post', '/auth/login', { email, password });
const statusesOf = async (times, call) =>
  (await Promise.all(Array.from({ length: times }, call))).map(({ status }) => status).sort();

test('passwords and tokens are stored only as hashes', async () => {
  const { user, token } = await newPerson(server.url);
  const stored = await server.db.one(
    'SELECT * FROM users JOIN sign_ins ON user_id = id WHERE id = $1',
    [user.id],
  );
  assert.match(stored.password_hash, /^\$argon2id\$/);
  assert.ok(
    ![stored.token_hash.toString(), stored.token_hash.toString('base64url')].includes(token),
  );
});

test('a token in use stays valid, and an idle one expires', async (t) => {
  t.after(server.clock.reset);
  const { owner, member, child } = await newFamily(server.url);
  server.clock.skipDays(170);
  await pull(owner, child);
  server.clock.skipDays(170);
  assert.equal((await owner.call('get', '/me')).status, 200);
  await assertRefused(member.call('get', '/me'), 401, 'signedOut');
});

test('ten failed sign-ins bring a 429, even when they come at once', async () => {
  const [{ user }, other] = [await newPerson(server.url), await newPerson(server.url)];
  assert.deepEqual(await statusesOf(12, () => signIn(user.email, 'guess')), [
    ...Array(10).fill(401),
    429,
    429,
  ]);
  const { status, headers } = await signIn(user.email.toUpperCase(), PASSWORD);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('Retry-After')) > 0);
  assert.equal((await signIn(other.user.email, PASSWORD)).status, 200);
});

test('successful sign-ins do not count', async () => {
  const { user } = await newPerson(server.url);
  for (let time = 0; time < 12; time += 1)
    assert.equal((await signIn(user.email, PASSWORD)).status, 200);
});

test('ten wrong invite codes bring a 429', async () => {
  const guesser = await newPerson(server.url);
  const guess = () =>
    guesser.call('post', '/families/join', { code: 'AAAAAAAAAA', relation: 'other' });
  assert.deepEqual(await statusesOf(11, guess), [...Array(10).fill(404), 429]);
});

test('the log holds no token, password, name or health text, even for a failed statement', async () => {
  const { owner, child } = await newFamily(server.url);
  await logCare(owner, child, { note: 'a rash' });
  await server.db.query(
    "ALTER TABLE care_events ADD CONSTRAINT sabotage CHECK (note <> 'a fever')",
  );
  await assertRefused(
    owner.call('post', '/care-events', careFields(child, { note: 'a fever' })),
    500,
    'serverFault',
  );

  const log = server.logLines.join('');
  assert.match(log, /sabotage/);
  for (const secret of [
    owner.token,
    owner.user.email,
    PASSWORD,
    'Aya',
    'Hana',
    'a rash',
    'a fever',
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('a push token is kept for each phone, follows whoever holds it, and goes at sign-out', async () => {
  const [aya, ken] = await Promise.all([newPerson(server.url), newPerson(server.url)]);
  const tablet = await onAnotherPhone(server.url, aya);
  const tokensOf = async ({ user }) => {
    const query = 'SELECT push_token FROM sign_ins WHERE user_id = $1 ORDER BY push_token';
    return (await server.db.all(query, [user.id])).flatMap((row) => row.push_token ?? []);
  };
  await aya.post('/me/push-token', { pushToken: 'phone' });
  await tablet.post('/me/push-token', { pushToken: 'tablet' });
  assert.deepEqual(await tokensOf(aya), ['phone', 'tablet']);

  await ken.post('/me/push-token', { pushToken: 'tablet' });
  await aya.post('/auth/logout');
  assert.deepEqual([await tokensOf(aya), await tokensOf(ken)], [[], ['tablet']]);
});
