import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { requestCode } from '../support/mailCodes.js';
import { onAnotherPhone } from '../support/membership.js';
import { PASSWORD, apiClient, newPerson } from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

forEachBackend('accounts', (backend) => {
  const post = (path, body) => apiClient(backend.url).call('post', path, body);

  test('a new account has no family, and its password is never sent back', async () => {
    const aya = await newPerson(backend.url);
    const me = await aya.get('/me');
    assert.deepEqual(me, { user: aya.user, families: [] });
    assert.doesNotMatch(JSON.stringify(me), /password|argon/i);
  });

  test('an address is one account however it is typed, and a password is never trimmed', async () => {
    const { user } = await newPerson(backend.url, 'Aya', {
      email: 'aya@example.com',
      password: ' spaced out ',
    });
    for (const email of [' Aya@Example.com ', 'ａｙａ＠ｅｘａｍｐｌｅ。ｃｏｍ']) {
      const { body } = await post('/auth/login', { email, password: ' spaced out ' });
      assert.equal(body.user.id, user.id);
      await assertRefused(
        post('/auth/signup', { ...user, email, password: PASSWORD }),
        409,
        'emailTaken',
      );
    }
    await assertRefused(
      post('/auth/login', { ...user, password: 'spaced out' }),
      401,
      'wrongCredentials',
    );
  });

  test('an unknown address is answered like a wrong password', () =>
    assertRefused(
      post('/auth/login', { email: 'no@example.com', password: 'x' }),
      401,
      'wrongCredentials',
    ));

  test('a bad sign-up names each bad field', () =>
    assertRefused(
      post('/auth/signup', { email: 'aya', password: 'short', displayName: '　', locale: 'fr' }),
      400,
      'invalid',
      {
        displayName: 'required',
        email: 'badEmail',
        password: 'tooShort',
        locale: 'invalid',
      },
    ));

  test('a change to one’s account touches only the settings that it names', async () => {
    const aya = await newPerson(backend.url);
    await aya.patch('/me', { reminderMail: false, emailConfirmed: true });
    const { user } = await aya.patch('/me', { locale: 'ja' });
    assert.deepEqual(user, { ...aya.user, locale: 'ja', reminderMail: false });
    await assertRefused(aya.call('patch', '/me', { locale: 'fr' }), 400, 'invalid');
  });

  test('changing the password signs out the other phones, and not this one', async () => {
    const aya = await newPerson(backend.url);
    const other = await onAnotherPhone(backend.url, aya);
    await aya.post('/me/password', { password: PASSWORD, newPassword: 'a newer password' });
    await assertRefused(other.call('get', '/me'), 401, 'signedOut');
    for (const phone of [aya, await onAnotherPhone(backend.url, aya, 'a newer password')]) {
      assert.equal((await phone.get('/me')).user.id, aya.user.id);
    }
  });

  test('signing out ends that phone’s token and no other', async () => {
    const first = await newPerson(backend.url);
    const second = await onAnotherPhone(backend.url, first);
    await first.post('/auth/logout');
    await assertRefused(first.call('get', '/me'), 401, 'signedOut');
    assert.equal((await second.get('/me')).user.id, first.user.id);
  });

  test('a mailed code confirms an address, and works only once', async () => {
    const person = await newPerson(backend.url);
    const code = await requestCode(backend, person);
    assert.equal((await person.post('/me/email/confirm', { code })).user.emailConfirmed, true);
    await assertRefused(person.call('post', '/me/email/confirm', { code }), 400, 'invalid', {
      code: 'wrongMailCode',
    });
  });
});
