import {
  parseInput,
  passwordChangeInput,
  passwordResetInput,
  resetCodeInput,
} from '@hibinoki/domain';
import { createDailyAllowance, createGuessLimit } from '../throttle.js';
import { withoutContent } from '../withoutContent.js';
import { mailCode, spendCode } from './mailCodes.js';
import { createPasswordCheck, setPassword } from './passwords.js';
import { requireSignIn, startSignIn, tokenHashOf } from './signIns.js';
import { confirmEmail, findUserByEmail } from './users.js';

export function passwordRoutes(app, context) {
  const { db, now, log } = context;
  const checkPassword = createPasswordCheck(db);
  const limitGuesses = createGuessLimit(db, 'reset');
  const codesByEmail = createDailyAllowance(db, { name: 'reset-codes-subject', points: 5 });
  const codesByAddress = createDailyAllowance(db, { name: 'reset-codes-address', points: 200 });

  app.post('/me/password', requireSignIn(context), async (request, response) => {
    const { userId, body } = request;
    const { password, newPassword } = parseInput(passwordChangeInput, body);
    await checkPassword(request, password);
    await setPassword(db, { userId, newPassword, keptTokenHash: tokenHashOf(request) });
    response.json({ ok: true });
  });

  app.post('/auth/password/code', async ({ body, ip = '' }, response) => {
    const { email } = parseInput(resetCodeInput, body);
    await codesByAddress.spend(ip);
    await codesByEmail.spend(email);
    const user = await findUserByEmail(db, email);
    // Answered before mailing, so that neither a delay nor a failure tells who has an account.
    response.json({ ok: true });
    if (!user) return;
    await mailCode(context, user, 'resetPassword').catch((error) =>
      log.error({ fault: withoutContent(error.cause ?? error) }, 'code not sent'),
    );
  });

  app.post('/auth/password/reset', async ({ body, ip }, response) => {
    const { email, code, newPassword } = parseInput(passwordResetInput, body);
    const userId = (await findUserByEmail(db, email))?.id;
    const spend = () => spendCode(context, { userId, code }, 'resetPassword');
    await limitGuesses({ subject: email, ip }, spend);
    await setPassword(db, { userId, newPassword });
    const user = await confirmEmail(db, userId);
    response.json({ token: await startSignIn(db, userId, now()), user });
  });
}
