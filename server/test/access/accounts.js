import { requestCode, requestResetCode } from '../../../test/support/mailCodes.js';
import { deletionOf } from '../../../test/support/membership.js';
import { PASSWORD, newEmail, newPerson } from '../../../test/support/people.js';
import { ANYONE, SIGNED_IN } from '../accessRows.js';

export default {
  'GET /health': { statuses: ANYONE, request: () => ['/health'] },
  'POST /auth/signup': {
    statuses: ANYONE,
    request: ({ owner }) => [
      '/auth/signup',
      { ...owner.user, email: newEmail(), password: PASSWORD },
    ],
  },
  'POST /auth/login': {
    statuses: ANYONE,
    request: ({ owner }) => ['/auth/login', { email: owner.user.email, password: PASSWORD }],
  },
  'POST /auth/logout': {
    statuses: SIGNED_IN,
    endsSomething: true,
    request: () => ['/auth/logout'],
  },
  'POST /auth/password/code': {
    statuses: ANYONE,
    request: () => ['/auth/password/code', { email: newEmail() }],
  },
  'POST /auth/password/reset': {
    statuses: ANYONE,
    async request({ server }) {
      const person = await newPerson(server.url);
      const code = await requestResetCode(server, person);
      return ['/auth/password/reset', { ...person.user, code, newPassword: PASSWORD }];
    },
  },
  'POST /me/password': {
    statuses: SIGNED_IN,
    request: () => ['/me/password', { password: PASSWORD, newPassword: PASSWORD }],
  },
  'POST /me/push-token': {
    statuses: SIGNED_IN,
    request: () => ['/me/push-token', { pushToken: 'a phone' }],
  },
  'POST /me/deletion': {
    statuses: SIGNED_IN,
    endsSomething: true,
    async request(_scene, caller) {
      const { families = [] } = (await caller.call('get', '/me')).body;
      return ['/me/deletion', deletionOf(families)];
    },
  },
  'POST /support': { statuses: SIGNED_IN, request: () => ['/support', { message: 'Hello' }] },
  'GET /me': { statuses: SIGNED_IN, request: () => ['/me'] },
  'PATCH /me': { statuses: SIGNED_IN, request: () => ['/me', { reminderMail: true }] },
  'POST /me/email/code': { statuses: SIGNED_IN, request: () => ['/me/email/code'] },
  'POST /me/email/confirm': {
    statuses: SIGNED_IN,
    request: async ({ server }, caller) => [
      '/me/email/confirm',
      { code: caller.user && (await requestCode(server, caller)) },
    ],
  },
};
