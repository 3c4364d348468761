import { parseInput, supportInput } from '@hibinoki/domain';
import { requireSignIn } from '../accounts/signIns.js';
import { findUser } from '../accounts/users.js';
import { callerOf } from '../http/callerOf.js';
import { sendOrRefuse } from '../mail/sendOrRefuse.js';
import { createDailyAllowance } from '../throttle.js';

const CLAIM = `
  INSERT INTO support_mails (user_id, key) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING key`;

/** Plain text, with what the server vouches for above anything that the person wrote. */
const supportMail = (user, { topic, message, appVersion }) => ({
  replyTo: user.email,
  subject: `Hibinoki support: ${topic}`,
  text: `Account: ${user.id}
Address: ${user.email} (${user.emailConfirmed ? 'confirmed' : 'not confirmed'})
Language: ${user.locale}
App: ${appVersion ?? 'unknown'}

${message}`,
});

export function supportRoutes(app, context) {
  const { db, now, mailer, settings } = context;
  const allowance = createDailyAllowance(db, { name: 'support', points: 20 });

  app.post('/support', requireSignIn(context), async (request, response) => {
    const input = parseInput(supportInput, request.body);
    const { userId, key } = callerOf(request, now);
    await allowance.spend(userId);
    const mail = { to: settings.SUPPORT_EMAIL, ...supportMail(await findUser(db, userId), input) };
    // A repeat waits on the claim. A mail that is not taken rolls it back.
    await db.transaction(async (tx) => {
      const isRepeat = key && !(await tx.one(CLAIM, [userId, key]));
      if (!isRepeat) await sendOrRefuse(mailer, mail, 'messageNotSent');
    });
    response.json({ ok: true });
  });
}
