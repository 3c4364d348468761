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
