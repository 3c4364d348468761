import { pino } from 'pino';
import { readSettings } from './src/settings.js';
import { StartFailure } from './src/StartFailure.js';
import { startServer } from './src/startServer.js';

try {
  const log = pino();
  const server = await startServer({ settings: readSettings(process.env), log });
  log.info({ port: server.port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.close);
} catch (error) {
  if (!(error instanceof StartFailure)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
