import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  PHONE_VIEWPORT,
  { width: 820, height: 1180 },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
  },
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
    port: PREVIEW_PORT,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: PHONE_VIEWPORT } },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testMatch: 'capture-screenshots.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
