// Spoils each route's good request from the access table in generated ways.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { definitions } from '@hibinoki/domain';
import fc from 'fast-check';
import { startTestServer } from '../../test/support/startTestServer.js';
import { CALLERS, newScene, table } from './routeTable.js';

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 25);

const server = await startTestServer();
after(server.close);

const sharedScene = await newScene(server);

const AWKWARD = [
  ...['', ' ', '\0', 'a\uD800', '𠮷'.repeat(6000), '__proto__', 'constructor', "'; --", '../..'],
  ...[
    '0000-00-00',
    '2025-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '24:00',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...[null, true, 0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, [], [null], ['\0'], {}, { toString: 1 }],
];
const awkward = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
);

const spoiling = fc.record({
  place: fc.constantFrom('field', 'field', 'field', 'field', 'body', 'path', 'query', 'key'),
  which: fc.noBias(fc.nat()),
  value: awkward,
});

const inAddress = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 200).toWellFormed(),
  );

function withField(route, body, which, value) {
  const { input } =
    Object.values(definitions).find(({ collection }) => route.split('/')[1] === collection) ?? {};
  const given =
    body instanceof FormData ? [...body.keys()] : Object.keys({ ...input?.shape, ...body });
  const names = [...given, 'baseVersion'];
  const name = names[which % names.length];
  if (!(body instanceof FormData)) return { ...body, [name]: value };
  body.set(name, JSON.stringify(value));
  return body;
}

function spoil(route, [path, body, headers], { place, which, value }) {
  if (place === 'key') return [path, body, { ...headers, 'Idempotency-Key': inAddress(value) }];
  if (place === 'path' && route.includes(':')) {
    const pattern = route.split('/');
    const steps = path
      .split('/')
      .map((step, at) => (pattern[at].startsWith(':') ? inAddress(value) : step));
    return [steps.join('/'), body, headers];
  }
  if (place === 'query' || route.startsWith('GET')) {
    return [`${path}?since=${inAddress(value)}&size=${inAddress(value)}`, body, headers];
  }
  return [path, place === 'body' ? value : withField(route, body, which, value), headers];
}

for (const [seed, [route, { statuses, request, endsSomething }]] of Object.entries(
  table,
).entries()) {
  test(`bad input never makes ${route} fail`, async () => {
    // A person's own routes count their tries, and would soon answer only 429.
    const scene =
      endsSomething || / \/(auth|me)\b/.test(route) ? await newScene(server) : sharedScene;
    const caller = scene[CALLERS[Math.max(0, statuses.indexOf(200))]];
    const good = await request(scene, caller);
    for (const how of fc.sample(spoiling, { seed, numRuns: RUNS })) {
      // A record is made anew each time, or one accepted request would turn the rest into repeats.
      const base = good[1]?.id ? await request(scene, caller) : good;
      const { status } = await caller.call(route.split(' ')[0], ...spoil(route, base, how));
      assert.ok(
        status < 500,
        `${status} for ${JSON.stringify(how).slice(0, 200)}\n${server.logLines.at(-2)}`,
      );
    }
  });
}
