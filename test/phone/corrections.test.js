import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleting, movingTo, startingEarlier } from '@hibinoki/domain';
import { nodePhone } from '../support/nodePhone.js';
import { familyDetails, logCare, newFamily, recordsOf } from '../support/people.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.close);

const at = (time) => time && `2025-06-10T${time}:00.000Z`;
const spansOf = (sleeps) =>
  sleeps
    .map(({ startAt, endAt }) => [startAt, endAt].map((time) => time?.slice(11, 16)).join('-'))
    .sort();

/** Logs sleeps such as '10:00-11:00', corrects the last, and gives what phone and server then agree on. */
async function afterCorrecting(t, spans, correction) {
  const { owner, family, child } = await newFamily(server.url);
  const sibling = await owner.create('/children', {
    ...familyDetails().child,
    familyId: family.id,
  });
  let last;
  for (const [startAt, endAt] of spans.map((span) => span.split('-').map(at))) {
    last = await logCare(owner, child, { type: 'sleep', startAt, endAt });
  }

  const phone = await nodePhone(t, server.url, owner);
  const writes = await phone.account.localCopy.read((read) => correction(last, read, sibling));
  for (const write of writes) await phone.account.write({ type: 'careEvent', ...write });
  const shown = spansOf(await phone.list({ type: 'careEvent', parentId: child.id }));
  await phone.sync();
  assert.deepEqual(spansOf(await recordsOf(owner, child, 'careEvent')), shown);
  return { shown, siblings: spansOf(await recordsOf(owner, sibling, 'careEvent')) };
}

for (const [name, spans, left] of [
  ['the later twin', ['10:50-', '20:00-', '11:00-11:25'], ['10:50-11:25', '20:00-']],
  ['the earlier twin', ['11:00-', '10:50-11:25'], ['11:00-11:25']],
  ['the twin with no stop', ['10:50-11:25', '11:00-'], ['10:50-11:25']],
  ['a twin while the child still sleeps', ['10:50-', '11:00-'], ['10:50-']],
]) {
  test(`deleting ${name} leaves one true sleep`, async (t) => {
    assert.deepEqual((await afterCorrecting(t, spans, deleting)).shown, left);
  });
}

for (const [minutes, start] of [
  [5, '11:15-'],
  [30, '11:00-'],
]) {
  test(`${minutes} minutes earlier never passes the end of the sleep before`, async (t) => {
    const earlier = (sleep, read) => startingEarlier(sleep, minutes, read);
    assert.deepEqual((await afterCorrecting(t, ['10:00-11:00', '11:20-'], earlier)).shown, [
      '10:00-11:00',
      start,
    ]);
  });
}

test('an event moves whole to a sibling', async (t) => {
  const moved = await afterCorrecting(t, ['10:00-11:00'], (sleep, read, { id }) =>
    movingTo(id, sleep, read),
  );
  assert.deepEqual(moved, { shown: [], siblings: ['10:00-11:00'] });
});
