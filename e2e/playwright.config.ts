import path from 'node:path'

import { defineConfig } from '@playwright/test'

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './support/addresses'
import { findChromium } from './support/findChromium'

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const VITE_OPTIONS = '--config dev/preview/vite.config.ts --logLevel error'
const serverOptions = {
  cwd: ROOT_DIRECTORY,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  timeout: 300_000,
} as const

export default defineConfig({
  // The tests share one database, which is reset before each of them.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  // The timeouts allow for a slow machine. A passing test never waits for them.
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    // The `page` fixture is for the back office. Phones have their own contexts.
    baseURL: API_URL,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance', timeout: 180_000 },
    { name: 'screenshots', testDir: 'screenshots', timeout: 240_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'server',
      command: `poetry -C server run python -m dev.acceptance --port ${API_PORT}`,
      // Celery warns when it runs as root, as it does in a CI container.
      env: { PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges" },
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      name: 'preview',
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
    },
  ],
})
