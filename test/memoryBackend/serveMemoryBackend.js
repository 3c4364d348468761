import { listen } from '@hibinoki/server/src/http/listen.js';
import express from 'express';
import { createMemoryBackend } from './createMemoryBackend.js';

export async function serveMemoryBackend() {
  const backend = createMemoryBackend();
  const app = express().use(express.json(), async ({ method, url, headers, body }, response) => {
    const token = headers.authorization?.replace('Bearer ', '');
    const reply = await backend.handle({
      method,
      url,
      token,
      key: headers['idempotency-key'],
      body,
    });
    if (reply) response.status(reply.status).send(reply.body);
    else response.destroy();
  });
  const { port, close } = await listen(app, { host: '127.0.0.1', port: 0 });
  return { ...backend, url: `http://127.0.0.1:${port}`, close };
}
