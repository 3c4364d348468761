import { Refusal, deletedChange } from '@hibinoki/domain';
import pLimit from 'p-limit';

// Each of these can mean that the server was restored from a backup, and so went back in time.
const GONE_BACK = ['staleCursor', 'notFound'];

/** Who has gone, which a family with no child has no list to tell, and where a deleted child is back. */
function compareRoster(roster, families) {
  const people = families.flatMap(({ members, children }) => [...members, ...children]);
  const present = ({ id }) => people.find((person) => person.id === id);
  return {
    departures: roster
      .filter((known) => !known.isDeleted && !present(known))
      .map(({ type, id, version }) => deletedChange(type, id, version + 1)),
    revivedIn: roster
      .filter(({ type, isDeleted }) => type === 'child' && isDeleted)
      .flatMap((known) => present(known)?.familyId ?? []),
  };
}

/** Brings the server's state into the local copy. `onFamilies` hears which are still ours. */
export function createPuller({ api, localCopy, connection, onFamilies }) {
  // In turn, or an answer from before joining a family could arrive last and drop that family.
  const inTurn = pLimit(1);

  /** `distrusted` are the ids of families whose records must be fetched afresh. */
  const pullFamilies = (...distrusted) =>
    inTurn(async () => {
      // Read first: someone whom a poll brings meanwhile may rightly be missing from the answer.
      const roster = await localCopy.read((records) => records.roster());
      const me = await api('get', '/me');
      const { departures, revivedIn } = compareRoster(roster, me.families);
      if (departures.length > 0) await localCopy.storeChanges(departures);
      const outcome = await localCopy.storeFamilies(me.families, [...distrusted, ...revivedIn]);
      await onFamilies(me.families, outcome);
      return me;
    });

  async function pullPages(child) {
    const unlisted = () => localCopy.read((records) => records.unlisted(child));
    const promised = await unlisted();
    let since = await localCopy.read((records) => records.cursorOf(child.id));
    for (let hasMore = true; hasMore;) {
      const page = await api('get', `/children/${child.id}/changes`, { params: { since } });
      if (page.hasMore) connection.setState({ isCatchingUp: true });
      if (page.cursor !== since && !(await localCopy.storePage(child.id, since, page))) return;
      ({ cursor: since, hasMore } = page);
    }
    // A reply may have been newer than our cursor, so a cursor that still holds is not enough.
    const isMissing =
      promised.length > 0 && (await unlisted()).some((one) => promised.includes(one));
    if (isMissing) throw new Refusal(410, 'staleCursor');
  }

  async function pullChild(childId) {
    const child = await localCopy.read((records) => records.get('child', childId));
    if (!child) return;
    try {
      await pullPages(child);
    } catch (error) {
      if (error.code === 'deleted') {
        return await localCopy.storeChanges([deletedChange('child', childId, child.version + 1)]);
      }
      // A refusal changes nothing by itself: only /me can say that a family is no longer ours.
      if (error.code === 'forbidden') await pullFamilies();
      if (!GONE_BACK.includes(error.code)) throw error;
      await pullFamilies(child.familyId);
      await pullPages(child);
    } finally {
      connection.setState({ isCatchingUp: false });
    }
  }

  return { pullFamilies: () => pullFamilies(), pullChild };
}
