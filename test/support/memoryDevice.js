import { sqlConnection } from '@hibinoki/dev/browser/sqlConnection.js';
import { memoryFiles } from './memoryFiles.js';
import { memoryNotifications } from './memoryNotifications.js';

function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

function memoryDatabases(Database) {
  const files = new Map();
  return {
    files,
    async open(name) {
      files.set(name, new Database(files.get(name)?.export()));
      return sqlConnection(files.get(name));
    },
    remove: async (name) => void files.delete(name),
  };
}

/** A phone in memory, for Node and Jest. `Database` is sql.js's. */
export const memoryDevice = ({ Database, ...device }) => ({
  appVersion: '1.2.3',
  language: 'en',
  storage: memoryStorage(),
  secrets: memoryStorage(),
  databases: memoryDatabases(Database),
  files: memoryFiles(),
  notifications: memoryNotifications(),
  setAppearance: () => {},
  crashReporter: { record: () => {}, identify: () => {}, filterUncaught: () => {} },
  ...device,
});
