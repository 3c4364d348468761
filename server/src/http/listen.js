import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartFailure } from '../StartFailure.js';

const GRACE_MS = 10_000;
// Longer than a proxy's usual 60 s, or it would reuse a connection just as we close it.
const KEEP_ALIVE_MS = 65_000;

/** Serves `handler`. `close` lets requests in progress finish, for a while. */
export async function listen(handler, { port, host }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, handler).listen(port, host);
  await once(server, 'listening').catch(({ code }) => {
    throw new StartFailure(`Cannot listen on port ${port} (${code}). Check PORT and HOST.`);
  });

  const close = async () => {
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  };
  return { port: server.address().port, close };
}
