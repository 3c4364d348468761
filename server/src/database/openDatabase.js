import { Refusal } from '@hibinoki/domain';
import pg from 'pg';
import { withoutContent } from '../withoutContent.js';
import { connectionOptions } from './connectionOptions.js';

// Columns arrive as the API sends them. A date in particular must never become a Date.
const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

// SQLSTATE classes: connection trouble, exhausted resources, not ready, shutting down.
const AWAY = /^(08|53|55|57)/;

function rethrow(error) {
  if (error instanceof pg.DatabaseError && !AWAY.test(error.code)) throw error;
  throw Object.assign(new Refusal(503, 'databaseAway'), { cause: error });
}

// A named statement is planned once for each connection. Values never enter a statement's text.
const statementNames = new Map();
function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
  return statementNames.get(text);
}

function queriesOn(connection) {
  const query = (statement) => connection.query(statement).catch(rethrow);
  const all = async (text, values) => (await query({ name: nameOf(text), text, values })).rows;
  return { query, all, one: async (text, values) => (await all(text, values))[0] };
}

/** `all` gives a statement's rows and `one` its first; `transaction` hands the same to its work. */
export function openDatabase(databaseUrl, log) {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), types, keepAlive: true });
  // Without these listeners, a database restart would end the process.
  const noteLoss = (error) => log.warn({ fault: withoutContent(error) }, 'connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  async function transaction(work) {
    const client = await pool.connect().catch(rethrow);
    const tx = queriesOn(client);
    let broken;
    try {
      await tx.query('BEGIN');
      const result = await work(tx);
      await tx.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((rollbackError) => (broken = rollbackError));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), pool, transaction, close: () => pool.end() };
}
