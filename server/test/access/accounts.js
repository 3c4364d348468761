import { requestCode } from '../../../test/support/mailCodes.js';
import { PASSWORD, newEmail } from '../../../test/support/people.js';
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
