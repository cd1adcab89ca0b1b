import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/findChromium'

const PREVIEW_PORT = 8090

/** Set `SWARD_URL` to test a running `npm run dev` instead of a fresh export. */
const externalUrl = process.env.SWARD_URL

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: externalUrl
    ? undefined
    : {
        command: `expo export -p web --output-dir dist dev && http-server dev/dist -a 127.0.0.1 -p ${PREVIEW_PORT} --silent`,
        env: { EXPO_OFFLINE: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
})
