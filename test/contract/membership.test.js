import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { deletionOf, memberPath, rolesSeenBy } from '../support/membership.js';
import {
  PASSWORD,
  familyDetails,
  joinFamily,
  logCare,
  newEmail,
  newFamily,
  newPerson,
  recordsOf,
  writeEntry,
} from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

forEachBackend('membership', (backend) => {
  for (const [way, by] of Object.entries({ removal: 'owner', leaving: 'member' })) {
    test(`${way} keeps the records, and ends the code and that member’s links`, async () => {
      const people = await newFamily(backend.url);
      const { owner, member, family, child } = people;
      const entry = await writeEntry(member, child);
      for (const sharer of [owner, member]) {
        await sharer.post(`/entries/${entry.id}/share`, { recipients: [newEmail()] });
      }
      const { code } = await owner.get(`/families/${family.id}/invite`);

      await people[by].delete(memberPath(family, member));
      assert.deepEqual(await rolesSeenBy(member), []);
      assert.deepEqual(await recordsOf(owner, child, 'entry'), [entry]);
      const sharers = (await recordsOf(owner, child, 'share')).map(({ authorId }) => authorId);
      assert.deepEqual(sharers, [owner.user.id]);
      const rejoining = member.call('post', '/families/join', { code, relation: 'father' });
      await assertRefused(rejoining, 404, 'unknownInvite');

      const next = await owner.get(`/families/${family.id}/invite`);
      await owner.delete(memberPath(family, member));
      await member.post('/families/join', { ...next, relation: 'father' });
      assert.deepEqual(await rolesSeenBy(member), [['Aya owner', 'Ken member']]);
    });
  }

  test('the owner leaves only after handing the family to another member', async () => {
    const { owner, member, family } = await newFamily(backend.url);
    const handTo = ({ user }) =>
      owner.call('post', `/families/${family.id}/owner`, { userId: user.id });
    await assertRefused(owner.call('delete', memberPath(family, owner)), 409, 'ownsFamily');
    await assertRefused(handTo(await newPerson(backend.url)), 409, 'notAnotherMember');
    await assertRefused(handTo(owner), 409, 'notAnotherMember');

    await handTo(member);
    assert.deepEqual(await rolesSeenBy(owner), [['Aya member', 'Ken owner']]);
    await assertRefused(owner.call('delete', memberPath(family, member)), 403, 'forbidden');
    await owner.delete(memberPath(family, owner));
    assert.deepEqual(await rolesSeenBy(member), [['Ken owner']]);
  });

  test('an edit of the family sets only what it names, and reaches the members', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    const path = `/families/${family.id}`;
    await owner.patch(path, { name: ' The Itos ', ownerId: member.user.id });
    await owner.patch(path, { timeZone: 'Europe/Berlin' });
    await assertRefused(owner.call('patch', path, { timeZone: 'Mars/Olympus' }), 400, 'invalid');
    const [{ name, timeZone, ownerId }] = await recordsOf(member, child, 'family');
    assert.deepEqual([name, timeZone, ownerId], ['The Itos', 'Europe/Berlin', owner.user.id]);
  });

  test('a new name reaches each of the person’s families', async () => {
    const { member } = await newFamily(backend.url);
    await member.post('/families', familyDetails());
    await member.patch('/me', { displayName: 'Papa' });
    assert.deepEqual(await rolesSeenBy(member), [['Aya owner', 'Papa member'], ['Papa owner']]);
  });

  test('an edit of a child neither archives nor brings back', async () => {
    const { owner, member, child } = await newFamily(backend.url);
    const path = `/children/${child.id}`;
    const isArchived = async (reply) => (await reply).record.archived;
    assert.equal(await isArchived(member.patch(path, { archived: true })), false);
    assert.equal(await isArchived(owner.post(`${path}/archive`)), true);
    assert.equal(await isArchived(member.patch(path, { name: 'Ren', archived: false })), true);
    assert.equal(await isArchived(owner.delete(`${path}/archive`)), false);
  });

  test('deleting a family takes the password, and leaves its members their accounts', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    const deleting = (password) =>
      owner.call('post', `/families/${family.id}/deletion`, { password });
    await assertRefused(deleting('a guess'), 400, 'invalid', { password: 'wrongPassword' });
    await deleting(PASSWORD);
    assert.deepEqual(await rolesSeenBy(member), []);
    await assertRefused(member.call('get', `/children/${child.id}/changes`), 404, 'notFound');
  });

  test('an owner’s account goes only with a decision for each family', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    const second = await owner.post('/families', familyDetails());
    await joinFamily(member, { ...second, owner, relation: 'other' });
    const entry = await writeEntry(owner, child);
    const body = deletionOf([family], member);
    await assertRefused(owner.call('post', '/me/deletion', body), 409, 'ownsFamily');
    assert.deepEqual(await rolesSeenBy(owner), Array(2).fill(['Aya owner', 'Ken member']));

    body.ownedFamilies.push(...deletionOf([second.family]).ownedFamilies);
    await owner.post('/me/deletion', body);
    await assertRefused(owner.call('get', '/me'), 401, 'signedOut');
    assert.deepEqual(await rolesSeenBy(member), [['Ken owner']]);
    assert.deepEqual(await recordsOf(member, child, 'entry'), [entry]);
  });

  test('erasing one’s diary reaches a family that one has left, and spares the care log', async () => {
    const { owner, member, family, child } = await newFamily(backend.url);
    const kept = await writeEntry(owner, child);
    await writeEntry(member, child);
    await member.create('/comments', { entryId: kept.id, text: 'Lovely' });
    const reply = await owner.create('/comments', { entryId: kept.id, text: 'Thank you' });
    const feed = await logCare(member, child);
    await member.delete(memberPath(family, member));

    await member.post('/me/deletion', { password: PASSWORD, erasesDiary: true });
    assert.deepEqual(await recordsOf(owner, child, 'entry'), [kept]);
    assert.deepEqual(await recordsOf(owner, child, 'comment'), [reply]);
    assert.deepEqual(await recordsOf(owner, child, 'careEvent'), [feed]);
  });
});
