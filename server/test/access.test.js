// Every route against every kind of caller.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createMemoryBackend } from '../../test/memoryBackend/createMemoryBackend.js';
import { startTestServer } from '../../test/support/startTestServer.js';
import { createApp } from '../src/createApp.js';
import { CALLERS, newScene, table } from './routeTable.js';

const server = await startTestServer();
after(server.close);

const sharedScene = await newScene(server);

test('the table has a row for every route', () => {
  const routes = createApp(server.context).router.stack.flatMap(({ route }) =>
    route ? `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}` : [],
  );
  assert.deepEqual(Object.keys(table).sort(), routes.sort());
});

test('the memory backend answers every call that the app can make', () => {
  const isTheApps = (route) => !/ \/(health|join|print|s)(\/|$)/.test(route);
  assert.deepEqual(
    createMemoryBackend().routes.sort(),
    Object.keys(table).filter(isTheApps).sort(),
  );
});

// A row's `request(scene, caller)` gives `[path, body]`, and its `statuses` follow CALLERS. One
// that `endsSomething` gets a new scene for each caller.
for (const [route, { statuses, request, endsSomething }] of Object.entries(table)) {
  test(route, async () => {
    const answered = [];
    for (const name of CALLERS) {
      const scene = endsSomething ? await newScene(server) : sharedScene;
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
