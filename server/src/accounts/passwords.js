import { signedOut, wrongPassword } from '@hibinoki/domain';
import { hash, verify } from '@node-rs/argon2';
import { createGuessLimit } from '../throttle.js';

/** `checkPassword(request, password)`, for a signed-in call that a borrowed phone must not make. */
export function createPasswordCheck(db) {
  const limitGuesses = createGuessLimit(db, 'password');
  return ({ userId, ip }, password) =>
    limitGuesses({ subject: userId, ip }, async () => {
      const user = await db.one('SELECT password_hash AS hash FROM users WHERE id = $1', [userId]);
      if (!user) throw signedOut();
      if (!(await verify(user.hash, password))) throw wrongPassword();
    });
}

/** Ends any reset code, and signs out every phone but the one with `keptTokenHash`. */
export async function setPassword(db, { userId, newPassword, keptTokenHash }) {
  const passwordHash = await hash(newPassword);
  await db.transaction(async (tx) => {
    await tx.all('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
    await tx.all(
      `WITH codes AS (DELETE FROM mail_codes WHERE user_id = $1 AND purpose = 'resetPassword')
       DELETE FROM sign_ins WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2`,
      [userId, keptTokenHash],
    );
  });
}
