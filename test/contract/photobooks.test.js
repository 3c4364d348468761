import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { photoForm } from '@hibinoki/dev/sample/photoForm.js';
import { assertRefused } from '../support/assertRefused.js';
import { bookOf, photoEntry, printableEntries } from '../support/books.js';
import { newFamily, newPerson, recordsOf } from '../support/people.js';
import { coloursOf, plainJpeg } from '../support/pictures.js';
import { forEachBackend } from './forEachBackend.js';

forEachBackend('photos and books', (backend) => {
  test('a key’s first photo stands, and only the family sees it', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    const key = await owner.addPhoto(family, await plainJpeg('red'));
    await owner.addPhoto(family, await plainJpeg('blue'), { key });

    assert.deepEqual(await coloursOf(member, [key]), ['red']);
    const [{ id, width, height }] = await recordsOf(member, child, 'media');
    assert.deepEqual([id, width, height], [key, 60, 40]);
    const stranger = await newPerson(backend.url);
    await assertRefused(stranger.call('get', `/media/${key}`), 403, 'forbidden');
    const text = photoForm({ familyId: family.id, key: randomUUID(), purpose: 'diary' }, 'words');
    await assertRefused(owner.call('post', '/media', text), 415, 'unsupportedType');
  });

  test('a book of large enough photos is ordered once, and then cannot be deleted', async () => {
    const people = await newFamily(backend.url);
    const { owner, member, child } = people;
    const entries = await printableEntries(people);
    const blurred = bookOf([...entries.slice(1), await photoEntry(people, [60, 40])]);
    await assertRefused(owner.call('post', '/orders', blurred), 400, 'invalid', {
      photoKeys: 'tooSmall',
    });
    assert.deepEqual(await owner.get('/photobook'), { price: { amount: 2980, currency: 'JPY' } });

    const book = bookOf(entries);
    const placed = await owner.post('/orders', book);
    assert.equal(placed.order.status, 'submitted');
    assert.deepEqual(await owner.post('/orders', book), placed);
    assert.deepEqual(await recordsOf(member, child, 'order'), [placed.order]);
    await assertRefused(member.call('post', '/orders', book), 403, 'forbidden');
    await assertRefused(owner.call('delete', `/orders/${book.id}`), 403, 'forbidden');
  });
});
