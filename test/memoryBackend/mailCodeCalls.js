import { randomInt } from 'node:crypto';
import {
  MAIL_CODE,
  mailCodeInput,
  newMailCode,
  parseInput,
  passwordResetInput,
  resetCodeInput,
  wrongMailCode,
} from '@hibinoki/domain';
import { signIn, signOutEverywhere, userOf } from './accountCalls.js';

/** The calls that mail a code to the `inbox`, and those that take it. */
export function mailCodeCalls(state) {
  const { accounts, inbox, now } = state;
  const codes = new Map();

  function mail(email, purpose) {
    const mailed = { ...newMailCode(now(), randomInt), triesLeft: MAIL_CODE.tries };
    codes.set(`${email} ${purpose}`, mailed);
    inbox.mails.push({ to: { text: email }, text: mailed.code });
  }

  function spend(email, code, purpose) {
    const mailed = codes.get(`${email} ${purpose}`);
    if (!(mailed?.triesLeft > 0 && mailed.expiresAt > now())) throw wrongMailCode();
    mailed.triesLeft = code === mailed.code ? 0 : mailed.triesLeft - 1;
    if (code !== mailed.code) throw wrongMailCode();
    return Object.assign(accounts.get(email).user, { emailConfirmed: true });
  }

  return {
    'POST /me/email/code'(request) {
      mail(userOf(state, request).email, 'confirmEmail');
      return { ok: true };
    },

    'POST /me/email/confirm'(request) {
      const { email } = userOf(state, request);
      return { user: spend(email, parseInput(mailCodeInput, request.body).code, 'confirmEmail') };
    },

    'POST /auth/password/code'({ body }) {
      const { email } = parseInput(resetCodeInput, body);
      if (accounts.has(email)) mail(email, 'resetPassword');
      return { ok: true };
    },

    'POST /auth/password/reset'({ body }) {
      const { email, code, newPassword } = parseInput(passwordResetInput, body);
      const user = spend(email, code, 'resetPassword');
      accounts.set(email, { user, password: newPassword });
      signOutEverywhere(state, user);
      return signIn(state, user);
    },
  };
}
