import { test as baseTest, expect } from '@playwright/test'

import { createAppDriver } from './app'
import { checkAccessibility, saveScreenshots } from './screen-checks'

import type { AppDriver } from './app'

interface Fixtures {
  app: AppDriver
  /** Saves the current screen in the `screenshots` project, and checks it with axe in any other. */
  checkScreen: (name: string) => Promise<void>
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, use) => {
    const pageErrors: string[] = []
    page.on('pageerror', error => pageErrors.push(error.message))
    await use(createAppDriver(page))
    expect(pageErrors).toEqual([])
  },
  checkScreen: async ({ page }, use, { project }) => {
    await use(name => project.name === 'screenshots' ? saveScreenshots(page, name) : checkAccessibility(page, name))
  },
})

export { expect }
