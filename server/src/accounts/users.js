import { randomUUID } from 'node:crypto';
import { emailTaken, wrongCredentials } from '@hibinoki/domain';
import { hash, verify } from '@node-rs/argon2';

export const USER = `
  id, email, display_name AS "displayName", locale, created_at AS "createdAt",
  email_confirmed AS "emailConfirmed", reminder_mail AS "reminderMail"`;

export const findUser = (db, id) => db.one(`SELECT ${USER} FROM users WHERE id = $1`, [id]);

export async function createUser(db, { email, password, displayName, locale }, now) {
  const user = await db.one(
    `INSERT INTO users (id, email, password_hash, display_name, locale, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (email) DO NOTHING RETURNING ${USER}`,
    [randomUUID(), email, await hash(password), displayName, locale, now],
  );
  if (!user) throw emailTaken();
  return user;
}

export const updateProfile = (db, id, { locale, reminderMail }) =>
  db.one(
    `UPDATE users SET locale = coalesce($2, locale), reminder_mail = coalesce($3, reminder_mail)
     WHERE id = $1 RETURNING ${USER}`,
    [id, locale, reminderMail],
  );

export async function checkCredentials(db, { email, password }) {
  const found = await db.one(
    `SELECT ${USER}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
    [email],
  );
  if (!found) {
    // An unknown address takes as long as a wrong password.
    await hash(password);
    throw wrongCredentials();
  }
  const { passwordHash, ...user } = found;
  if (!(await verify(passwordHash, password))) throw wrongCredentials();
  return user;
}
