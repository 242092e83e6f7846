import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';
import { apiUrl, basePort, inboxUrl, ports, previewUrl } from './e2e/support/addresses';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };

const LARGE_TEXT_STATE = {
  cookies: [],
  origins: [{ origin: previewUrl, localStorage: [{ name: 'preview:fontScale', value: '2' }] }],
};

const SCREENSHOT_VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: PHONE },
  { name: 'dark-390', colorScheme: 'dark', viewport: PHONE },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'light-tablet', colorScheme: 'light', viewport: TABLET },
  { name: 'large-text', colorScheme: 'light', viewport: PHONE, storageState: LARGE_TEXT_STATE },
] as const;

const serverDefaults = {
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
} as const;

export default defineConfig({
  outputDir: `test-results/${basePort}`,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: PHONE,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
      // Chromium counts a page that a test route serves as public, and would ask for permission
      // before it calls the API on a loopback address.
      args: ['--ip-address-space-overrides=127.0.0.1:0=public'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/e2e/screenshots/**', '**/e2e/bench/**'] },
    { name: 'bench', testDir: 'e2e/bench' },
    ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      ...serverDefaults,
      command: 'npx tsx dev/smtp-sink/main.ts',
      env: { SMTP_PORT: String(ports.smtp), HTTP_PORT: String(ports.inbox) },
      url: inboxUrl,
    },
    {
      ...serverDefaults,
      command: 'npx tsx dev/main.ts --temporary',
      cwd: 'server',
      env: {
        PORT: String(ports.api),
        PUBLIC_URL: apiUrl,
        SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      },
      url: `${apiUrl}/health`,
    },
    { ...serverDefaults, command: 'npx tsx e2e/support/servePreview.ts', url: previewUrl },
  ],
});
