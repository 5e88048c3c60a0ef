import { existsSync } from 'node:fs'
import path from 'node:path'

import { defineConfig } from '@playwright/test'

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173)

function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)))
    .find(existsSync)
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'accessibility', testDir: 'e2e/screens', use: { reducedMotion: 'reduce' } },
    { name: 'screenshots', testDir: 'e2e/screens', use: { reducedMotion: 'reduce', deviceScaleFactor: 1.5 } },
  ],
  webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${previewPort}`, port: previewPort },
})
