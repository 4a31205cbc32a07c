import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.JOTLENS_PORT ?? 8090);

export default defineConfig({
  outputDir: 'build/playwright',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
