// Builds the browser project into dev/dist, for the journeys and the benchmark.
import { once } from 'node:events';
import { runExpo } from './runExpo.js';

// Minifying would double the time of a first build, and makes no screen quicker.
const [exitCode] = await once(runExpo(['export', '--platform', 'web', '--no-minify']), 'exit');
process.exitCode = exitCode ?? 1;
