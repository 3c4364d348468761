import { randomInt } from 'node:crypto';
import { MAIL_CODE, Refusal, newMailCode, wrongMailCode } from '@hibinoki/domain';
import { hashOf } from '../secrets.js';
import { USER } from './users.js';

// The address may be a stranger's, so this mail holds nothing that a user wrote.
const MAILS = {
  ja: (code) => ({
    subject: '【ひびのき】メールアドレスの確認コード',
    text: `アプリに次のコードを入力してください。${MAIL_CODE.minutes}分間有効です。

${code}

お心当たりがない場合は、このメールを破棄してください。`,
  }),
  en: (code) => ({
    subject: 'Your Hibinoki confirmation code',
    text: `Enter this code in the app within ${MAIL_CODE.minutes} minutes to confirm your address.

${code}

If you did not ask for it, you can ignore this email.`,
  }),
};

/** A new code ends the one before, but only once its mail is on its way. */
export async function mailConfirmationCode({ db, mailer, now }, user) {
  const { code, expiresAt } = newMailCode(now(), randomInt);
  await mailer.send({ to: user.email, ...MAILS[user.locale](code) }).catch((cause) => {
    throw Object.assign(new Refusal(503, 'codeNotSent'), { cause });
  });
  await db.all(
    `INSERT INTO email_confirmations (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [user.id, hashOf(code), expiresAt],
  );
}

export async function confirmEmail(db, { userId, code }, now) {
  const user = await db.one(
    `WITH used AS (
       DELETE FROM email_confirmations WHERE user_id = $1 AND code_hash = $2 AND expires_at > $3
       RETURNING user_id
     )
     UPDATE users SET email_confirmed = true FROM used WHERE id = used.user_id RETURNING ${USER}`,
    [userId, hashOf(code), now],
  );
  if (!user) throw wrongMailCode();
  return user;
}
