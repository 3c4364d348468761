import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readFeed, readMonths, readUnseen } from '@hibinoki/app/src/services/readDiary.js';
import { losingReplies } from '../memoryBackend/faults.js';
import { serveMemoryBackend } from '../memoryBackend/serveMemoryBackend.js';
import { nodePhone } from '../support/nodePhone.js';
import { entryFields, familyDetails, newFamily, recordsOf, writeEntry } from '../support/people.js';

const backend = await serveMemoryBackend();
after(backend.close);

const reading = (phone, read, filter) =>
  phone.account.localCopy.read((records) => read(records, filter));

test('the feed is one family’s, newest first, and narrows by child and month', async (t) => {
  const { owner, family, child } = await newFamily(backend.url);
  const familyId = family.id;
  const brother = await owner.create('/children', { ...familyDetails().child, familyId });
  const { child: cousin } = await owner.post('/families', familyDetails());
  const WRITTEN = [
    ['morning', child, '2025-06-10'],
    ['evening', brother, '2025-06-10'],
    ['back-dated', child, '2025-05-31'],
    ['elsewhere', cousin, '2025-07-01'],
  ];
  for (const [text, about, date] of WRITTEN) {
    backend.clock.skipDays(0.001);
    const { id: entryId } = await writeEntry(owner, about, { text, date });
    if (about === brother) await owner.create('/comments', { entryId, text: 'Hi' });
  }

  const phone = await nodePhone(t, backend.url, owner);
  const feed = async (filter) =>
    (await reading(phone, readFeed, { familyId, ...filter })).map(
      ({ entry, commentCount }) => `${entry.text} ${commentCount}`,
    );
  assert.deepEqual(await feed(), ['evening 1', 'morning 0', 'back-dated 0']);
  assert.deepEqual(await feed({ childId: child.id, limit: 1 }), ['morning 0']);
  assert.deepEqual(await feed({ month: '2025-05' }), ['back-dated 0']);
  assert.deepEqual(await reading(phone, readMonths, { familyId }), ['2025-06', '2025-05']);
});

test('what others write is new until it is seen, whatever its date', async (t) => {
  const { owner, member, family, child } = await newFamily(backend.url);
  backend.clock.skipDays(-10);
  const old = await writeEntry(owner, child, { text: 'from before this phone' });
  backend.clock.reset();
  const phone = await nodePhone(t, backend.url, member);
  async function unseen() {
    await phone.restart();
    await phone.sync();
    return (await reading(phone, readUnseen, family.id)).map(({ text }) => text);
  }

  await writeEntry(member, child, { text: 'my own' });
  const backDated = await writeEntry(owner, child, { text: 'back-dated', date: '2020-01-01' });
  const comment = await owner.create('/comments', { entryId: old.id, text: 'a comment' });
  assert.deepEqual(await unseen(), ['a comment', 'back-dated']);

  await phone.account.localCopy.markSeen([backDated]);
  await owner.patch(`/entries/${backDated.id}`, { text: 'a typo fixed' });
  assert.deepEqual(await unseen(), ['a comment']);
  await owner.delete(`/comments/${comment.id}`);
  assert.deepEqual(await unseen(), []);
});

test('an entry and its comment arrive once, though each first reply is lost', async (t) => {
  const { member, child } = await newFamily(backend.url);
  const phone = await nodePhone(t, backend.url, member);
  const entry = entryFields(child);
  for (const [type, fields] of Object.entries({
    entry,
    comment: { entryId: entry.id, text: 'Hi' },
  })) {
    backend.misbehave(losingReplies);
    await phone.account.write({ type, op: 'create', id: fields.id, fields });
    await phone.account.send();
    backend.recover();
    await phone.sync();
    assert.deepEqual([(await recordsOf(member, child, type)).length, phone.entries()], [1, []]);
  }
});
