import { defineConfig } from '@playwright/test'
import { CHROMIUM } from '../scripts/chromium'

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  // Screens poll on the real clock. A test that passes only the second time is listed as flaky.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    actionTimeout: 15_000,
  },
})
