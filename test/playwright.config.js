import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.journey.js',
  outputDir: 'test-results',
  // All of it is plain JavaScript, which needs no compiling.
  build: { external: ['**'] },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, actionTimeout: 15_000 },
});
