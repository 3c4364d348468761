// Builds the browser project into dev/dist, for the journeys and the benchmark.
import { once } from 'node:events';
import { runExpo } from './runExpo.js';

const [exitCode] = await once(runExpo(['export', '--platform', 'web']), 'exit');
process.exitCode = exitCode ?? 1;
