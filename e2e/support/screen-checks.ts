import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

import type { Page } from '@playwright/test'

const BACKGROUND_COLORS = { light: 'rgb(248, 246, 244)', dark: 'rgb(0, 0, 0)' }
const COLOR_SCHEMES = ['dark', 'light'] as const
const VIEWPORTS = [{ width: 320, height: 568 }, { width: 430, height: 932 }, { width: 390, height: 844 }]

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme })
  await expect(page.locator('body')).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme])
}

/** Waits for the frames in which `onLayout` handlers run and their results render. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
      await new Promise(requestAnimationFrame)
    }
  })
}

export async function saveScreenshots(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    await waitForLayout(page)
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme)
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png`, animations: 'disabled' })
    }
  }
}

export async function checkAccessibility(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme)
    // Both rules concern elements that only the browser has: the sheet library's dialog element,
    // and scroll containers that a hardware keyboard must focus.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .disableRules(['aria-dialog-name', 'scrollable-region-focusable'])
      .analyze()
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map(node => `${node.html} ${node.failureSummary}`) }))
    expect(seriousViolations, `${name}, ${colorScheme}`).toEqual([])
  }
}
