import { readdirSync } from 'node:fs';
import { memberPath } from '../../test/support/membership.js';
import { apiClient, joinFamily, newFamily, newPerson } from '../../test/support/people.js';

export const CALLERS = ['owner', 'author', 'member', 'outsider', 'nobody', 'removed'];

/** A good request for every route. Each feature's rows are a file in access/. */
export const table = {};
for (const file of readdirSync(new URL('access', import.meta.url))) {
  Object.assign(table, (await import(`./access/${file}`)).default);
}

export async function newScene(server) {
  const [ours, theirs, author, removed] = await Promise.all([
    newFamily(server.url),
    newFamily(server.url),
    newPerson(server.url),
    newPerson(server.url),
  ]);
  await joinFamily(author, { ...ours, relation: 'grandmother' });
  await joinFamily(removed, { ...ours, relation: 'other' });
  await ours.owner.delete(memberPath(ours.family, removed));
  return {
    ...ours,
    server,
    author,
    removed,
    outsider: theirs.owner,
    nobody: apiClient(server.url),
  };
}
