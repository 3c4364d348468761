import { createStore } from 'zustand/vanilla';

/** Forms that are not saved yet, by name: `{ name, familyId, target, values }`. */
export async function openDraftStore(folder) {
  const stored = await folder.values();
  const store = createStore(() => Object.fromEntries(stored.map((draft) => [draft.name, draft])));
  const all = () => Object.values(store.getState()).filter(Boolean);

  function remove(name) {
    store.setState({ [name]: undefined });
    return folder.remove(name);
  }

  return {
    store,
    all,
    remove,

    keep(draft) {
      store.setState({ [draft.name]: draft });
      return folder.set(draft.name, draft);
    },

    async removeWhere(isUnwanted) {
      for (const draft of all()) if (await isUnwanted(draft)) await remove(draft.name);
    },
  };
}
