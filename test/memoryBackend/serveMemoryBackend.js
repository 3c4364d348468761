import { UPLOAD_LIMITS } from '@hibinoki/domain';
import { listen } from '@hibinoki/server/src/http/listen.js';
import express from 'express';
import sharp from 'sharp';
import { createMemoryBackend } from './createMemoryBackend.js';

async function readUpload(bytes, headers) {
  const { file, ...fields } = Object.fromEntries(await new Response(bytes, { headers }).formData());
  const photo = Buffer.from(await file.arrayBuffer());
  const header = await sharp(photo)
    .metadata()
    .catch(() => null);
  return { ...fields, file: { bytes: photo, ...header?.autoOrient } };
}

export async function serveMemoryBackend() {
  const backend = createMemoryBackend();
  const app = express().use(
    express.json(),
    express.raw({ type: 'multipart', limit: UPLOAD_LIMITS.bytes }),
    async ({ method, url, headers, body }, response) => {
      const token = headers.authorization?.replace('Bearer ', '');
      const reply = await backend.handle({
        method,
        url,
        token,
        key: headers['idempotency-key'],
        body: Buffer.isBuffer(body) ? await readUpload(body, headers) : body,
      });
      if (reply) response.status(reply.status).send(reply.body);
      else response.destroy();
    },
  );
  const { port, close } = await listen(app, { host: '127.0.0.1', port: 0 });
  return { ...backend, url: `http://127.0.0.1:${port}`, close };
}
