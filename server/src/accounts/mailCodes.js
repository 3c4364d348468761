// A code's `purpose` is 'confirmEmail' or 'resetPassword', and it serves no other.
import { randomInt } from 'node:crypto';
import { MAIL_CODE, newMailCode, wrongMailCode } from '@hibinoki/domain';
import { sendOrRefuse } from '../mail/sendOrRefuse.js';
import { hashOf } from '../secrets.js';
import { codeMail } from './codeMail.js';

/** A new code ends the one before, but only once its mail is on its way. */
export async function mailCode({ db, mailer, now }, user, purpose) {
  const { code, expiresAt } = newMailCode(now(), randomInt);
  const mail = { to: user.email, ...codeMail(code, purpose, user.locale) };
  await sendOrRefuse(mailer, mail, 'codeNotSent');
  await db.all(
    `INSERT INTO mail_codes (user_id, purpose, code_hash, expires_at, tries_left)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (user_id, purpose)
     DO UPDATE SET code_hash = $3, expires_at = $4, tries_left = $5`,
    [user.id, purpose, hashOf(code), expiresAt, MAIL_CODE.tries],
  );
}

/** A wrong code costs one try, and the right one all. In a transaction, a refusal would undo that. */
export async function spendCode({ db, now }, { userId, code }, purpose) {
  const tried = await db.one(
    `UPDATE mail_codes SET tries_left = CASE WHEN code_hash = $3 THEN 0 ELSE tries_left - 1 END
     WHERE user_id = $1 AND purpose = $2 AND expires_at > $4 AND tries_left > 0
     RETURNING code_hash = $3 AS "isRight"`,
    [userId, purpose, hashOf(code), now()],
  );
  if (!tried?.isRight) throw wrongMailCode();
}
