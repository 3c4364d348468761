// Every route against every kind of caller. Each feature's rows are a file in access/.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { memberPath } from '../../test/support/membership.js';
import { apiClient, joinFamily, newFamily, newPerson } from '../../test/support/people.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { createApp } from '../src/createApp.js';

const CALLERS = ['owner', 'author', 'member', 'outsider', 'nobody', 'removed'];

const table = {};
for (const file of readdirSync(new URL('access', import.meta.url))) {
  Object.assign(table, (await import(`./access/${file}`)).default);
}

const server = await startTestServer();
after(server.close);

async function newScene() {
  const [ours, theirs, author, removed] = await Promise.all([
    newFamily(server.url),
    newFamily(server.url),
    newPerson(server.url),
    newPerson(server.url),
  ]);
  await joinFamily(author, { ...ours, relation: 'grandmother' });
  await joinFamily(removed, { ...ours, relation: 'other' });
  await ours.owner.delete(memberPath(ours.family, removed));
  return {
    ...ours,
    server,
    author,
    removed,
    outsider: theirs.owner,
    nobody: apiClient(server.url),
  };
}
const sharedScene = await newScene();

test('the table has a row for every route', () => {
  const routes = createApp(server.context).router.stack.flatMap(({ route }) =>
    route ? `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}` : [],
  );
  assert.deepEqual(Object.keys(table).sort(), routes.sort());
});

// A row's `request(scene, caller)` gives `[path, body]`, and its `statuses` follow CALLERS. One
// that `endsSomething` gets a new scene for each caller.
for (const [route, { statuses, request, endsSomething }] of Object.entries(table)) {
  test(route, async () => {
    const answered = [];
    for (const name of CALLERS) {
      const scene = endsSomething ? await newScene() : sharedScene;
      const reply = await scene[name].call(
        route.split(' ')[0],
        ...(await request(scene, scene[name])),
      );
      answered.push(reply.status);
    }
    // No row lists a removed member, who must always be answered as an outsider is.
    assert.deepEqual(answered, [...statuses, statuses[CALLERS.indexOf('outsider')]]);
  });
}
