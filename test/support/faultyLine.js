import { buffer } from 'node:stream/consumers';
import { listen } from '@hibinoki/server/src/http/listen.js';

const PASSED_ON = ['authorization', 'content-type', 'idempotency-key'];

/**
 * A line between one phone and a test's own server, at `url`. For each request `line.fault()` may
 * answer 'down', 'replyLost' or 'repeated'; `line.target` is where requests go.
 */
export async function faultyLine(target) {
  const line = { target, fault: () => null };

  async function carry(request, response) {
    const fault = line.fault();
    if (fault === 'down') throw new Error(fault);
    const sent = await buffer(request);
    const headers = Object.entries(request.headers).filter(([name]) => PASSED_ON.includes(name));
    const forward = async () => {
      const reply = await fetch(line.target + request.url, {
        method: request.method,
        headers,
        body: sent.length > 0 ? sent : undefined,
      });
      return { status: reply.status, body: await reply.text() };
    };
    const [{ status, body }] = await Promise.all([forward(), fault === 'repeated' && forward()]);
    if (fault === 'replyLost') throw new Error(fault);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(body);
  }

  const { port, close } = await listen(
    (request, response) => carry(request, response).catch(() => response.destroy()),
    {
      host: '127.0.0.1',
      port: 0,
    },
  );
  return Object.assign(line, { url: `http://127.0.0.1:${port}`, close });
}
