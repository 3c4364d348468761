import { userInfo } from 'node:os';
import { parseIntoClientConfig } from 'pg-connection-string';

/** pg's options for an address. Like psql, it falls back on the name of the system's user. */
export function connectionOptions(databaseUrl) {
  const options = parseIntoClientConfig(databaseUrl);
  const user = options.user || process.env.PGUSER || userInfo().username;
  return { ...options, user, connectionTimeoutMillis: 5000 };
}
