import { randomUUID } from 'node:crypto';
import { emailTaken, signedOut, wrongCredentials } from '@hibinoki/domain';
import { hash, verify } from '@node-rs/argon2';

const USER = `
  id, email, display_name AS "displayName", locale, created_at AS "createdAt",
  email_confirmed AS "emailConfirmed", reminder_mail AS "reminderMail"`;

/** An account can be deleted while one of its calls is under way. */
async function oneUser(db, statement, values) {
  const user = await db.one(statement, values);
  if (!user) throw signedOut();
  return user;
}

export const findUser = (db, id) => oneUser(db, `SELECT ${USER} FROM users WHERE id = $1`, [id]);

/** Holds off a change of name and a deletion. Take it before any family's lock. */
export const lockUser = (tx, id) =>
  oneUser(tx, `SELECT ${USER} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [id]);

export const findUserByEmail = (db, email) =>
  db.one(`SELECT ${USER} FROM users WHERE email = $1`, [email]);

export async function createUser(db, { email, password, displayName, locale }, now) {
  const user = await db.one(
    `INSERT INTO users (id, email, password_hash, display_name, locale, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (email) DO NOTHING RETURNING ${USER}`,
    [randomUUID(), email, await hash(password), displayName, locale, now],
  );
  if (!user) throw emailTaken();
  return user;
}

export const updateProfile = (db, id, { displayName, locale, reminderMail }) =>
  oneUser(
    db,
    `UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale),
       reminder_mail = coalesce($4, reminder_mail)
     WHERE id = $1 RETURNING ${USER}`,
    [id, displayName, locale, reminderMail],
  );

export const confirmEmail = (db, id) =>
  oneUser(db, `UPDATE users SET email_confirmed = true WHERE id = $1 RETURNING ${USER}`, [id]);

/** Its lock makes a change of password wait for this sign-in, so as to end it with the others. */
export async function checkCredentials(tx, { email, password }) {
  const found = await tx.one(
    `SELECT ${USER}, password_hash AS "passwordHash" FROM users WHERE email = $1 FOR SHARE`,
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
