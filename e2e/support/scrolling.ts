import { expect } from '@playwright/test'

import type { Locator } from '@playwright/test'

/** Scrolls the screen's content to its end, until `lastElement` is rendered and in view. */
export async function scrollToEnd(lastElement: Locator) {
  const { mouse } = lastElement.page()
  await mouse.move(160, 300)
  await expect(async () => {
    await mouse.wheel(0, 100_000)
    await expect(lastElement).toBeInViewport({ timeout: 500 })
  }).toPass({ intervals: [0] })
}
