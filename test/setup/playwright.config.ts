import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// One at a time, since the tests share one pretend server.
export default defineConfig({
  ...base,
  testDir: '.',
  outputDir: '../../test-results/setup',
  workers: 1,
  timeout: 300_000,
});
