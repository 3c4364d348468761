import { deletedChange } from '@hibinoki/domain';
import pLimit from 'p-limit';

/** Brings the server's state into the local copy. `onFamilies` hears which are still ours. */
export function createPuller({ api, localCopy, connection, onFamilies }) {
  // In turn, or an answer from before joining a family could arrive last and drop that family.
  const inTurn = pLimit(1);

  const pullFamilies = () =>
    inTurn(async () => {
      const me = await api('get', '/me');
      await onFamilies(me.families, await localCopy.storeFamilies(me.families));
      return me;
    });

  async function pullPages(childId) {
    let since = await localCopy.read((records) => records.cursorOf(childId));
    for (let hasMore = true; hasMore;) {
      const page = await api('get', `/children/${childId}/changes`, { params: { since } });
      if (page.hasMore) connection.setState({ isCatchingUp: true });
      if (page.cursor !== since) await localCopy.storePage(childId, page);
      ({ cursor: since, hasMore } = page);
    }
  }

  async function pullChild(childId) {
    try {
      await pullPages(childId);
    } catch (error) {
      if (error.code === 'deleted') {
        const changes = [deletedChange('child', childId, Number.MAX_SAFE_INTEGER)];
        return await localCopy.storePage(childId, { changes, cursor: '' });
      }
      // A refusal changes nothing here: only /me can say that a family is no longer ours.
      if (error.code === 'forbidden' || error.code === 'notFound') await pullFamilies();
      throw error;
    } finally {
      connection.setState({ isCatchingUp: false });
    }
  }

  return { pullFamilies, pullChild };
}
