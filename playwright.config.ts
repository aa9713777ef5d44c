import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses.ts';

const SERVER_START_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Software WebGL draws the map on machines without a graphics card.
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing', '--disable-quic'],
    },
  },
  webServer: [
    {
      command: 'npm run dev:e2e --prefix server',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT) },
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npm run preview --prefix dev -- --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
