/** JSON values in AsyncStorage under one prefix, which can be listed and erased together. */
export function folderIn(storage, path) {
  const keyOf = (name) => `${path}/${name}`;
  const keys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(keyOf('')));
  const valueAt = async (key) => JSON.parse(await storage.getItem(key));
  return {
    get: (name) => valueAt(keyOf(name)),
    set: (name, value) => storage.setItem(keyOf(name), JSON.stringify(value)),
    remove: (name) => storage.removeItem(keyOf(name)),
    values: async () => Promise.all((await keys()).map(valueAt)),
    erase: async () => Promise.all((await keys()).map((key) => storage.removeItem(key))),
    folder: (name) => folderIn(storage, keyOf(name)),
  };
}
