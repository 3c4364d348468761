import { fileURLToPath } from 'node:url';
import { listen } from '@hibinoki/server/src/http/listen.js';
import express from 'express';

/** Serves what `npm run export:web` built. */
export async function serveApp() {
  const files = express.static(fileURLToPath(new URL('../../dev/dist', import.meta.url)));
  const { port, close } = await listen(express().use(files), { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}`, close };
}
