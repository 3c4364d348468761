/** Survives a reload but not a new tab, so each tab is a phone of its own. */
export const phoneId = (sessionStorage.phoneId ??= crypto.randomUUID());

/** AsyncStorage's calls, over this phone's share of localStorage. */
export function tabStorage(area) {
  const prefix = `${phoneId}/${area}/`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
