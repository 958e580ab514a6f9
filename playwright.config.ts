import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 8099;

/** CHROMIUM_PATH, or else the `chromium` on PATH. */
function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    viewport: { width: 800, height: 360 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    env: { CI: 'true', EXPO_UNSTABLE_HEADLESS: '1' },
    port: PORT,
    timeout: 120_000,
  },
});
