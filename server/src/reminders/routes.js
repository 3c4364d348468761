import { mailCodeInput, parseInput } from '@hibinoki/domain';
import { mailCode, spendCode } from '../accounts/mailCodes.js';
import { requireSignIn } from '../accounts/signIns.js';
import { confirmEmail, findUser } from '../accounts/users.js';
import { createAllowance, createGuessLimit } from '../throttle.js';

/** Confirming an address, which the reminder mail waits for and nothing else does. */
export function reminderRoutes(app, context) {
  const { db } = context;
  const signedIn = requireSignIn(context);
  const limitGuesses = createGuessLimit(db, 'confirm-email');
  const codeMails = createAllowance(db, { name: 'code-mails', points: 3, seconds: 15 * 60 });

  app.post('/me/email/code', signedIn, async ({ userId }, response) => {
    await codeMails.spend(userId);
    await mailCode(context, await findUser(db, userId), 'confirmEmail');
    response.json({ ok: true });
  });

  app.post('/me/email/confirm', signedIn, async ({ userId, body, ip }, response) => {
    const { code } = parseInput(mailCodeInput, body);
    const spend = () => spendCode(context, { userId, code }, 'confirmEmail');
    await limitGuesses({ subject: userId, ip }, spend);
    response.json({ user: await confirmEmail(db, userId) });
  });
}
