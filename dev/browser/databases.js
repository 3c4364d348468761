// SQLite runs in memory, and each commit's statements are saved to IndexedDB before it resolves.
// Opening replays them over the last snapshot. So, as on a phone, a commit costs what it changes.
import { clear, createStore, getMany, keys, promisifyRequest } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { sqlConnection } from './sqlConnection.js';
import { phoneId } from './tabStorage.js';

const journalOf = (name) => createStore(`${phoneId}/${name}`, 'journal');

const change = (journal, work) =>
  journal('readwrite', (store) => {
    work(store);
    return promisifyRequest(store.transaction);
  });

async function restore(journal) {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  // Chromium caps the size of one read, so each is read alone and the snapshot is a Blob.
  const [snapshot, ...commits] = await getMany(await keys(journal), journal);
  const database = new Database(snapshot && new Uint8Array(await snapshot.arrayBuffer()));
  for (const [sql, bound] of commits.flat()) database.run(sql, bound);
  if (!snapshot || commits.length > 0) {
    await change(journal, (store) => (store.clear(), store.put(new Blob([database.export()]), 0)));
  }
  return database;
}

async function open(name) {
  const start = performance.now();
  const journal = journalOf(name);
  const connection = sqlConnection(await restore(journal));
  // The launch benchmark leaves this out: a phone opens its file without reading it.
  performance.measure('stand-in', { start });
  let commits = 0;
  let statements = null;

  const journalled = (run) => async (sql, bound) => {
    await run(sql, bound);
    if (sql.startsWith('BEGIN')) statements = [];
    else if (sql === 'COMMIT') await change(journal, (store) => store.put(statements, ++commits));
    else statements?.push([sql, bound]);
    if (sql === 'COMMIT' || sql === 'ROLLBACK') statements = null;
  };

  return {
    ...connection,
    execAsync: journalled(connection.execAsync),
    runAsync: journalled(connection.runAsync),
  };
}

export const databases = { open, remove: (name) => clear(journalOf(name)) };
