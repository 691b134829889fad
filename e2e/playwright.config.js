import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
