// All that can be checked of the phone build without a phone.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

const APP = join(import.meta.dirname, '../../app');
const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const PRODUCTION = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.hibinoki.test',
};

const expo = async (command, settings) =>
  (
    await promisify(execFile)(process.execPath, [CLI, ...command], {
      cwd: APP,
      env: { ...process.env, ...PRODUCTION, ...settings },
    })
  ).stdout;

const readJson = async (...path) => JSON.parse(await readFile(join(...path), 'utf8'));

test('the Android and iOS bundles hold the real adapters, and nothing of dev, test or server', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'hibinoki-bundles-'));
  t.after(() => rm(folder, { recursive: true }));
  await expo([
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    folder,
  ]);

  const maps = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith('.map'));
  assert.equal(maps.length, 2);
  for (const map of maps) {
    const { sources } = await readJson(folder, map);
    const ours = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ours.some((source) => source.endsWith('app/src/device/secrets.js')));
    assert.deepEqual(
      ours.filter((source) => /(^|\/)(dev|test|server)\//.test(source)),
      [],
    );
    assert.deepEqual(
      sources.filter((source) => /\/(sql\.js|react-native-web)\//.test(source)),
      [],
    );
  }
});

test('every native package is at the version that this Expo release expects', async () => {
  assert.match(await expo(['install', '--check']), /up to date/);
});

test('the app asks only for what it uses, and says why in both languages', async () => {
  const config = JSON.parse(await expo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  // Before Android 10, the camera needs the last of these.
  assert.deepEqual(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort(), [
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');

  // The development launcher takes its own reason out of a release.
  const reasonsIn = (strings) =>
    Object.keys(strings)
      .filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key))
      .sort();
  assert.deepEqual(
    reasonsIn((await readJson(APP, config.locales.ja)).ios),
    reasonsIn(ios.infoPlist),
  );
});

test('a production build refuses an API address that is missing or not https', async () => {
  for (const EXPO_PUBLIC_API_URL of ['', 'http://api.hibinoki.test']) {
    await assert.rejects(expo(['config'], { EXPO_PUBLIC_API_URL }), /needs EXPO_PUBLIC_API_URL/);
  }
});
