import { createStore } from 'zustand/vanilla';

/**
 * Writes that the server has not taken yet, oldest first: `{ key, order, at, write, refusal? }`.
 * Each has a storage key of its own and reaches the disk before the store, so no write can
 * overwrite another, and none is shown that a crash would lose. Photos wait in one of their own.
 */
export async function openOutboxStore(folder) {
  const stored = (await folder.values()).sort((a, b) => a.order - b.order);
  const store = createStore(() => ({ entries: stored }));
  const all = () => store.getState().entries;
  const change = (update) => store.setState(({ entries }) => ({ entries: update(entries) }));
  let lastOrder = stored.at(-1)?.order ?? 0;

  /** Does nothing to an entry that has left meanwhile. */
  async function amend({ key }, details) {
    const entry = all().find((other) => other.key === key);
    if (!entry) return;
    const amended = { ...entry, ...details };
    await folder.set(key, amended);
    change((entries) => entries.map((other) => (other.key === key ? amended : other)));
  }

  return {
    store,
    all,
    amend,
    setRefusal: (entry, refusal) => amend(entry, { refusal }),
    waiting: () => all().filter(({ refusal }) => !refusal),

    async add(details) {
      const entry = { ...details, order: (lastOrder += 1) };
      await folder.set(entry.key, entry);
      change((entries) => [...entries, entry]);
    },

    async remove({ key }) {
      await folder.remove(key);
      change((entries) => entries.filter((entry) => entry.key !== key));
    },
  };
}
