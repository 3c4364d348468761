import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { doseFields, postDose } from '../support/doses.js';
import { newFamily, recordsOf } from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

forEachBackend('doses', (backend) => {
  let owner, member, child;
  beforeEach(async () => ({ owner, member, child } = await newFamily(backend.url)));
  const stored = () => recordsOf(owner, child, 'dose');
  const posting = (fields) => owner.call('post', '/doses', doseFields(child, fields));

  test('a new child has no rows, and two phones that fill one slot make one', async () => {
    assert.deepEqual(await stored(), []);
    await Promise.all([
      postDose(owner, child, { plannedOn: '2025-05-10', plannedTime: '10:30' }),
      postDose(member, child, { doneOn: '2025-05-09' }),
    ]);
    assert.deepEqual(
      (await stored()).map((dose) => [dose.plannedOn, dose.plannedTime, dose.doneOn]),
      [['2025-05-10', '10:30', '2025-05-09']],
    );
  });

  test('each dose, season and custom vaccine is a slot of its own, which never changes', async () => {
    const { id } = await postDose(owner, child);
    await postDose(owner, child, { doseNo: 2 });
    for (const season of [2025, 2026, 2026])
      await postDose(owner, child, { vaccineCode: 'flu', season });
    const custom = await postDose(owner, child, { vaccineCode: 'travel-1', name: 'A型肝炎' });
    assert.equal(custom.custom, true);
    assert.equal((await stored()).length, 5);
    await assertRefused(owner.call('patch', `/doses/${id}`, { doseNo: 3 }), 400, 'invalid', {
      doseNo: 'fixed',
    });
  });

  test('a deleted slot refuses an edit, and starts afresh when posted to again', async () => {
    const first = await postDose(owner, child, { doneOn: '2025-05-09', lot: 'A1' });
    await owner.delete(`/doses/${first.id}`);
    await assertRefused(member.call('patch', `/doses/${first.id}`, { lot: 'B2' }), 410, 'deleted');
    const again = await postDose(member, child, { plannedOn: '2025-06-10' });
    assert.deepEqual([again.id, again.doneOn, again.lot], [first.id, null, null]);
    assert.deepEqual(await stored(), [again]);
  });

  test('a stale postponement cannot erase a partner’s done date', async () => {
    const { id, version: baseVersion } = await postDose(owner, child, { plannedOn: '2025-05-10' });
    await postDose(member, child, { doneOn: '2025-05-10', lot: ' ＡＢー１２ ', baseVersion });
    await postDose(owner, child, { plannedOn: '2025-05-17', baseVersion });
    await owner.patch(`/doses/${id}`, { plannedOn: '2025-05-24', baseVersion });
    const [dose] = await stored();
    assert.deepEqual(
      [dose.plannedOn, dose.doneOn, dose.lot],
      ['2025-05-24', '2025-05-10', 'AB-12'],
    );
  });

  test('a done date may break any rule of the schedule, but is not after the family’s today', async () => {
    backend.clock.set('2025-03-09T00:30:00+09:00');
    assert.equal((await posting({ doneOn: '2025-03-09' })).status, 200);
    await assertRefused(posting({ doneOn: '2025-03-10' }), 400, 'invalid', { doneOn: 'inFuture' });
  });

  test('a bad field is named', async () => {
    for (const [name, value, fault] of [
      ['vaccineCode', 'unheard-of', 'invalid'],
      ['vaccineCode', 'constructor', 'invalid'],
      ['doseNo', 0, 'outOfRange'],
      ['season', 2025, 'notApplicable'],
      ['custom', true, 'notApplicable'],
      ['plannedOn', '2025-02-30', 'invalid'],
      ['plannedTime', '24:00', 'invalid'],
      ['lot', 'x'.repeat(41), 'tooLong'],
      ['lot', 'a\0', 'badCharacters'],
      ['skipped', null, 'required'],
    ]) {
      await assertRefused(posting({ [name]: value }), 400, 'invalid', { [name]: fault });
    }
  });
});
