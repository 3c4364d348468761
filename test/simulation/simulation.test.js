// Three phones run the app's real outbox and local copy against the real server, on bad lines.
// The seed fixes what is tried; the order in which their requests land is left to chance.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOpenSleep, writeRoutes } from '@hibinoki/domain';
import { faultyLine } from '../support/faultyLine.js';
import { nodePhone, until } from '../support/nodePhone.js';
import { PASSWORD, apiClient, joinFamily, newFamily, newPerson, pull } from '../support/people.js';
import { startTestServer } from '../support/startTestServer.js';
import { RECIPES, chooseWrite } from './chooseWrite.js';
import { createDice } from './createDice.js';

const WRITES = Number(process.env.SIMULATION_WRITES ?? 300);
const SEED = process.env.SIMULATION_SEED ?? 1;
const CLOCK_SKEWS_MINUTES = [0, -40, 25];

async function newActor(t, server, person, place) {
  const line = await faultyLine(server.url);
  t.after(line.close);
  const phone = await nodePhone(t, line.url, person);
  const signIn = () =>
    apiClient(server.url).post('/auth/login', { ...person.user, password: PASSWORD });
  const weather = createDice(`${SEED} line ${place}`);
  const actor = {
    userId: person.user.id,
    skew: CLOCK_SKEWS_MINUTES[place],
    isOffline: false,
    line,
    phone,
    signIn,
  };
  const faulty = () =>
    actor.isOffline ? 'down' : weather.oneIn(8) && weather.pick(['down', 'replyLost', 'repeated']);
  line.fault = faulty;

  actor.expire = async () => {
    await server.db.all('DELETE FROM sign_ins WHERE user_id = $1', [actor.userId]);
    line.fault = () => null;
    await until(() => !phone.account || phone.sync().catch(() => false));
    await phone.signIn(await signIn());
    line.fault = faulty;
  };
  return actor;
}

async function play(actors, family) {
  const dice = createDice(SEED);
  const made = [];
  while (made.length < WRITES) {
    const actor = dice.pick(actors);
    const { phone, userId, skew } = actor;
    if (dice.oneIn(25)) actor.isOffline = !actor.isOffline;
    if (dice.oneIn(40)) await phone.restart();
    if (dice.oneIn(150)) await actor.expire();
    if (dice.oneIn(3)) await phone.sync().catch(({ code }) => assert.equal(code, 'unreachable'));

    const write = await chooseWrite(phone, { userId, family }, { dice, skew, step: made.length });
    if (write)
      made.push({ ...write, id: (await phone.account.write(write))?.id ?? write.id, userId });
  }
  return made;
}

async function recordsOnServer(person) {
  const changes = new Map();
  for (const child of (await person.get('/me')).families[0].children) {
    for (const change of (await pull(person, child)).changes) changes.set(change.id, change);
  }
  return changes;
}

test('three phones on bad lines end equal to the server, with every write there once', async (t) => {
  const server = await startTestServer();
  const { owner, member, family, child } = await newFamily(server.url);
  const grandmother = await newPerson(server.url);
  await joinFamily(grandmother, { owner, family, relation: 'grandmother' });
  const actors = await Promise.all(
    [owner, member, grandmother].map((person, place) => newActor(t, server, person, place)),
  );
  t.after(server.close);

  const made = await play(actors, family);
  for (const { line } of actors) line.fault = () => null;
  for (const { phone } of [...actors, ...actors]) await phone.sync();

  const stored = await recordsOnServer(apiClient(server.url, (await actors[0].signIn()).token));
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  const alive = (type) =>
    [...stored.values()].flatMap((change) => (change.type === type && change.record) || []);
  for (const type of Object.keys(RECIPES)) {
    assert.ok(alive(type).length > 0, type);
    for (const { phone } of actors)
      assert.deepEqual(byId(await phone.list({ type })), byId(alive(type)));
  }

  // Only a deletion may beat a write, and the write then stays on its phone to be seen.
  const refused = actors.flatMap(({ phone }) => phone.entries());
  assert.deepEqual(
    refused.filter(({ refusal }) => !['deleted', 'notFound'].includes(refusal?.code)),
    [],
  );
  const { count: receipts } = await server.db.one('SELECT count(*) FROM receipts');
  assert.equal(receipts, made.length - refused.length);

  for (const { type, op, id, userId } of made) {
    const { record } = stored.get(id) ?? {};
    assert.ok(stored.has(id) || refused.some(({ write }) => write.id === id));
    const isDeleted = made.some((other) => other.op === 'delete' && other.id === id);
    assert.ok(record ? !isDeleted : isDeleted || type === 'comment');
    if (!record) continue;
    if (op === 'stop') assert.ok(record.stops[userId]);
    const writes = made.filter((other) => other.id === id && other.op !== 'stop').length;
    const edits = id === child.id ? writes : writes - 1;
    assert.equal(record.history.length, Math.min(edits, 20));
  }

  const asleep = alive('careEvent')
    .filter(isOpenSleep)
    .map(({ childId }) => childId);
  assert.equal(new Set(asleep).size, asleep.length);
  t.diagnostic(
    `${made.length} writes: ${receipts} accepted, ${refused.length} beaten by a deletion`,
  );
});

test('the simulation writes every type that a member can', () => {
  assert.deepEqual(new Set(Object.keys(RECIPES)), new Set(writeRoutes.map(({ type }) => type)));
});
