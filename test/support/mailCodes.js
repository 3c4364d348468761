import { until } from './nodePhone.js';

export const mailsTo = ({ inbox }, { user }) =>
  inbox.mails.filter(({ to }) => to.text === user.email);

export const lastCodeFor = (server, person) =>
  mailsTo(server, person).at(-1).text.match(/^\d+$/m)[0];

export async function requestCode(server, person) {
  await person.post('/me/email/code');
  return lastCodeFor(server, person);
}

export const confirmAddress = async (server, person) =>
  person.post('/me/email/confirm', { code: await requestCode(server, person) });

/** The server answers before it mails, so this waits until it has stored a new code. */
export async function requestResetCode(server, person) {
  const stored = async () => {
    const query = "SELECT * FROM mail_codes WHERE user_id = $1 AND purpose = 'resetPassword'";
    return JSON.stringify(await server.db.one(query, [person.user.id]));
  };
  const before = await stored();
  await person.post('/auth/password/code', { email: person.user.email });
  await until(async () => (await stored()) !== before);
  return lastCodeFor(server, person);
}
