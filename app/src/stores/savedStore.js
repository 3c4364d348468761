import { createStore } from 'zustand/vanilla';

/** A store whose values outlive the app. `load` brings them back; `set` shows, then saves. */
export function createSavedStore(folder, name, defaults) {
  const store = createStore(() => defaults);
  return {
    store,
    load: async () => store.setState({ ...(await folder.get(name)) }),
    set(values) {
      store.setState(values);
      return folder.set(name, store.getState());
    },
  };
}
