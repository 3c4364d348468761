import { randomUUID } from 'node:crypto';
import { apiClient, joinFamily, signUp } from '@hibinoki/dev/sample/apiClient.js';
import { toInstant } from '@hibinoki/domain';

export { apiClient, joinFamily };

export const PASSWORD = 'a long password';

export const newEmail = () => `${randomUUID()}@hibinoki.test`;

export const newPerson = (url, displayName = 'Aya', details = {}) =>
  signUp(url, { email: newEmail(), password: PASSWORD, displayName, locale: 'en', ...details });

export const familyDetails = ({ child, ...family } = {}) => ({
  name: 'The Satos',
  timeZone: 'Asia/Tokyo',
  relation: 'mother',
  ...family,
  child: { name: 'Hana', status: 'born', birthDate: '2025-03-01', ...child },
});

/** A family with one child: its `owner` Aya, and a `member`, Ken. */
export async function newFamily(url, details) {
  const [owner, member] = await Promise.all([newPerson(url, 'Aya'), newPerson(url, 'Ken')]);
  const { family, child } = await owner.post('/families', familyDetails(details));
  await joinFamily(member, { owner, family, relation: 'father' });
  return { owner, member, family, child };
}

export const careFields = (child, fields) => ({
  id: randomUUID(),
  childId: child.id,
  type: 'feed',
  startAt: toInstant(Date.now()),
  ...fields,
});

export const logCare = (person, child, fields) =>
  person.create('/care-events', careFields(child, fields));

export const entryFields = (child, fields) => ({
  id: randomUUID(),
  childId: child.id,
  date: '2025-06-10',
  text: 'A good day',
  ...fields,
});

export const writeEntry = (person, child, fields) =>
  person.create('/entries', entryFields(child, fields));

export const linkIn = (mail) => mail.text.match(/http\S+/)[0];

/** Shares an entry with one new address, and gives the `share` and the `path` that was mailed. */
export async function shareEntry(person, entry, inbox) {
  const { share } = await person.post(`/entries/${entry.id}/share`, { recipients: [newEmail()] });
  const mail = inbox.mails.find(({ to }) => to.text === share.recipients[0]);
  return { share, path: new URL(linkIn(mail)).pathname };
}

/** Follows a child's changes list to its end. */
export async function pull(person, child, since = '') {
  const page = await person.get(`/children/${child.id}/changes?since=${since}`);
  if (!page.hasMore) return page;
  const rest = await pull(person, child, page.cursor);
  return { ...rest, changes: [...page.changes, ...rest.changes] };
}

/** What a newly synced phone would hold of one type. */
export async function recordsOf(person, child, type) {
  const { changes } = await pull(person, child);
  return changes
    .filter((change) => change.type === type && !change.deleted)
    .map(({ record }) => record);
}
