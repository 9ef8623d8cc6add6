import { defineConfig } from '@playwright/test';
import which from 'which';

const EXPORT_URL = 'http://localhost:8090';

/** Set PREVIEW_URL to test a running `npm run dev` in place of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: 'sirv dev/dist --single --dev --quiet --port 8090',
        url: EXPORT_URL,
      },
});
