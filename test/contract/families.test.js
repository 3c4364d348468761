import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { familyDetails, newFamily, newPerson, pull } from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

const fullWidth = (text) =>
  text.replace(/\w/g, (one) => String.fromCharCode(one.charCodeAt() + 0xfee0));

forEachBackend('families', (backend) => {
  const join = async (code) =>
    (await newPerson(backend.url)).call('post', '/families/join', {
      code,
      relation: 'grandmother',
    });

  test('each member finds the family under /me, with their role and its children', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    for (const [role, person] of Object.entries({ owner, member })) {
      const { families } = await person.get('/me');
      assert.deepEqual(
        families.map((one) => [one.id, one.role, one.children]),
        [[family.id, role, [child]]],
      );
    }
  });

  test('creating a family again under the same key makes one family', async () => {
    const aya = await newPerson(backend.url);
    const key = { 'Idempotency-Key': randomUUID() };
    const first = await aya.post('/families', familyDetails(), key);
    assert.deepEqual(await aya.post('/families', familyDetails(), key), first);
    assert.equal((await aya.get('/me')).families.length, 1);
  });

  test('a bad family is refused whole', async () => {
    const aya = await newPerson(backend.url);
    const refused = (details, fields) =>
      assertRefused(aya.call('post', '/families', familyDetails(details)), 400, 'invalid', fields);
    await refused({ timeZone: 'Mars/Olympus' }, { timeZone: 'unknownTimeZone' });
    await refused({ child: { birthDate: '2199-01-01' } }, { 'child.birthDate': 'inFuture' });
    await refused({ child: { birthDate: '2025-02-30' } }, { 'child.birthDate': 'invalid' });
    await refused(
      { child: { status: 'expected', birthDate: null } },
      { 'child.dueDate': 'required' },
    );
    assert.deepEqual((await aya.get('/me')).families, []);
  });

  test('an invite code works in lower case, full width or with spaces', async () => {
    const { owner, family } = await newFamily(backend.url);
    const { code } = await owner.get(`/families/${family.id}/invite`);
    assert.match(code, /^[2-9A-HJKMNP-Z]{10}$/);
    for (const typed of [
      code.toLowerCase(),
      fullWidth(code),
      ` ${code.slice(0, 5)}　${code.slice(5)} `,
    ]) {
      assert.equal((await join(typed)).body.family.id, family.id);
    }
  });

  test('a code ends when it is replaced, and after seven days', async () => {
    const { owner, family } = await newFamily(backend.url);
    const old = await owner.get(`/families/${family.id}/invite`);
    const { code } = await owner.post(`/families/${family.id}/invite`);
    await assertRefused(join(old.code), 404, 'unknownInvite');
    backend.clock.skipDays(6.99);
    assert.equal((await join(code)).status, 200);
    backend.clock.skipDays(0.02);
    await assertRefused(join(code), 404, 'unknownInvite');
  });

  test('an owner who enters their own code stays the owner', async () => {
    const { owner, family } = await newFamily(backend.url);
    const { code } = await owner.get(`/families/${family.id}/invite`);
    const joined = await owner.post('/families/join', { code, relation: 'other' });
    assert.deepEqual(
      joined.family.members.map(({ role }) => role),
      ['owner', 'member'],
    );
  });

  test('the changes list names members, but holds no address, token or invite code', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    const { code } = await owner.get(`/families/${family.id}/invite`);
    const listed = JSON.stringify(await pull(member, child));
    assert.match(listed, /"displayName":"Aya"/);
    for (const secret of [code, owner.token, owner.user.email]) assert.ok(!listed.includes(secret));
  });
});
