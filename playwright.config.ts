import {defineConfig} from '@playwright/test';
import {CHROMIUM_LAUNCH_OPTIONS} from './e2e/chromium';

const baseURL = process.env.PREVIEW_URL ?? 'http://localhost:4173';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'tests', testIgnore: 'screenshots.spec.ts'},
    {name: 'screenshots', testMatch: 'screenshots.spec.ts'},
    {name: 'benchmark', testMatch: '*.bench.ts', workers: 1},
  ],
  outputDir: 'output/playwright',
  fullyParallel: true,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 1180, height: 820},
    hasTouch: true,
    actionTimeout: 45_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: {
    command: 'sirv dev/dist --port 4173 --quiet',
    cwd: __dirname,
    url: baseURL,
    reuseExistingServer: true,
  },
});
