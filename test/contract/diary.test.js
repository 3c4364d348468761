import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { entryFields, newFamily, recordsOf, writeEntry } from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

const recipients = ['jiji@hibinoki.test'];

forEachBackend('the diary', (backend) => {
  test('an entry keeps its words as written, up to limits counted in code points', async () => {
    const { owner, child } = await newFamily(backend.url);
    const text = `　${'𠮷😀'.repeat(2499)}\n`;
    const photoKeys = Array.from({ length: 10 }, () => randomUUID());
    const { id: entryId } = await writeEntry(owner, child, { text, photoKeys });
    const [stored] = await recordsOf(owner, child, 'entry');
    assert.deepEqual([stored.text, stored.photoKeys], [text, photoKeys]);
    assert.equal((await writeEntry(owner, child, { text: undefined, photoKeys })).text, '');
    await owner.create('/comments', { entryId, text: '𠮷'.repeat(1000) });

    const REFUSED = [
      ['/entries', { text: `${text}a` }, { text: 'tooLong' }],
      ['/entries', { text: ' 　\n' }, { text: 'emptyEntry' }],
      ['/entries', { text: 'a\0' }, { text: 'badCharacters' }],
      ['/entries', { date: '2025-02-30' }, { date: 'invalid' }],
      ['/entries', { photoKeys: [...photoKeys, randomUUID()] }, { photoKeys: 'tooMany' }],
      ['/entries', { photoKeys: ['IMG_1.jpg'] }, { photoKeys: 'invalid' }],
      ['/comments', { entryId, text: '𠮷'.repeat(1001) }, { text: 'tooLong' }],
      ['/comments', { entryId, text: '　\n' }, { text: 'required' }],
    ];
    for (const [path, fields, faults] of REFUSED) {
      await assertRefused(
        owner.call('post', path, entryFields(child, fields)),
        400,
        'invalid',
        faults,
      );
    }
  });

  test('an entry, a comment and a share that are sent again exist once', async () => {
    const { member, child } = await newFamily(backend.url);
    const entry = entryFields(child);
    const REQUESTS = {
      entry: ['/entries', entry],
      comment: ['/comments', { id: randomUUID(), entryId: entry.id, text: 'Lovely' }],
      share: [`/entries/${entry.id}/share`, { recipients }],
    };
    for (const [type, request] of Object.entries(REQUESTS)) {
      const key = { 'Idempotency-Key': randomUUID() };
      assert.deepEqual(await member.post(...request, key), await member.post(...request, key));
      assert.equal((await recordsOf(member, child, type)).length, 1);
    }
  });

  test('of two edits that cross, the last wins and the first stays in the history', async () => {
    const { member, child } = await newFamily(backend.url);
    const { id, version: baseVersion } = await writeEntry(member, child);
    await member.patch(`/entries/${id}`, { text: 'On the tablet', baseVersion });
    const { record } = await member.patch(`/entries/${id}`, { text: 'On the phone', baseVersion });
    assert.deepEqual(
      [record.text, record.history.at(-1).replaced],
      ['On the phone', { text: 'On the tablet' }],
    );
  });

  test('the author and the sharer may each revoke, but no other member', async () => {
    const { owner, member, child } = await newFamily(backend.url);
    async function revokeAsMember(author, sharer) {
      const { id } = await writeEntry(author, child);
      const { share } = await sharer.post(`/entries/${id}/share`, { recipients });
      return (await member.call('delete', `/shares/${share.id}`)).status;
    }
    assert.equal(await revokeAsMember(member, owner), 200);
    assert.equal(await revokeAsMember(owner, member), 200);
    assert.equal(await revokeAsMember(owner, owner), 403);
  });

  test('a deleted entry takes its comments and shares along, and takes no more', async () => {
    const { owner, member, child } = await newFamily(backend.url);
    const { id: entryId } = await writeEntry(member, child);
    const comment = () =>
      member.call('post', '/comments', { id: randomUUID(), entryId, text: 'Hi' });
    const share = () => member.call('post', `/entries/${entryId}/share`, { recipients });
    assert.deepEqual([(await comment()).status, (await share()).status], [200, 200]);

    await owner.delete(`/entries/${entryId}`);
    for (const type of ['entry', 'comment', 'share'])
      assert.deepEqual(await recordsOf(member, child, type), []);
    for (const late of [comment, share]) await assertRefused(late(), 410, 'deleted');
  });
});
