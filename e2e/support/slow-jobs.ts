import type { Page } from '@playwright/test'

/** Makes each step of a sliced job appear to take 400 ms, and delays the next slice by as much. */
export async function simulateSlowJobs(page: Page) {
  await page.evaluate((stepDurationMs) => {
    const { setTimeout } = window
    let elapsedMs = performance.now()
    performance.now = () => elapsedMs += stepDurationMs
    window.setTimeout = (handler, delayMs) => setTimeout(handler, delayMs === 0 ? stepDurationMs : delayMs)
  }, 400)
}
