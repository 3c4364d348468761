import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const WITHOUT_NETWORK = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line on the browser project. */
export const runExpo = (command, settings) =>
  spawn(process.execPath, [CLI, ...command], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, ...WITHOUT_NETWORK, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
