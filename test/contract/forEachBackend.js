import { after, afterEach, before, describe } from 'node:test';
import { serveMemoryBackend } from '../memoryBackend/serveMemoryBackend.js';
import { startTestServer } from '../support/startTestServer.js';

const BACKENDS = { 'the server': startTestServer, 'the memory backend': serveMemoryBackend };

/** Declares the same tests against both. `backend` has its `url` and `clock` once they run. */
export function forEachBackend(subject, declareTests) {
  for (const [name, start] of Object.entries(BACKENDS)) {
    describe(`${subject} on ${name}`, () => {
      const backend = {};
      before(async () => Object.assign(backend, await start()));
      afterEach(() => backend.clock.reset());
      after(() => backend.close());
      declareTests(backend);
    });
  }
}
