import type { Locator } from '@playwright/test'

/** Scrolls `element` into the smallest viewport, so that the next screenshots show it at every size. */
export async function scrollIntoSmallViewport(element: Locator) {
  await element.page().setViewportSize({ width: 320, height: 568 })
  await element.evaluate(node => node.scrollIntoView({ block: 'center' }))
}
