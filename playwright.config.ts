import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/chromium';

const PORT = 4173;
const CONFIG = '--config test/browser/vite.config.mts';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  // The tests mostly wait on the page, so there are more workers than a small machine has cores.
  workers: 4,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 640 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    // A development build, so that React's warnings reach the console and fail the test.
    command: `vite build --mode development ${CONFIG} && vite preview --port ${PORT} --strictPort ${CONFIG}`,
    env: { NODE_ENV: 'development' },
    port: PORT,
    timeout: 180_000,
  },
});
