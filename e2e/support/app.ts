import type { Page } from '@playwright/test'

/** Thursday, January 14, 2027 at 2:40 PM in New York. The page's clock runs on from here. */
const START_TIME_MS = Date.parse('2027-01-14T14:40:00-05:00')

type ControlRole = 'button' | 'radio' | 'switch' | 'tab' | 'checkbox'

/** Drives the browser preview through roles and labels. A string name matches exactly. */
export function createAppDriver(page: Page) {
  async function waitForScreen() {
    await page.getByRole('heading').first().waitFor()
  }

  async function pressControl(role: ControlRole, name: string | RegExp) {
    await page.getByRole(role, { name, exact: true }).click()
  }

  function getInput(label: string) {
    return page.getByRole('textbox', { name: label, exact: true })
  }

  return {
    /** Opens `path` on empty storage with the comma-separated `scenarios` applied. */
    openApp: async (scenarios: string, path = '/', timeMs = START_TIME_MS) => {
      await page.clock.install({ time: timeMs })
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenarios}`)
      await waitForScreen()
    },
    /** Kills the app and starts it again on the same storage. */
    relaunchApp: async (path = '/') => {
      await page.goto(path)
      await waitForScreen()
    },
    pressControl,
    pressButton: (name: string | RegExp) => pressControl('button', name),
    getInput,
    /** Finds text on the visible screen; covered screens stay in the page. */
    getText: (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)')),
    enterText: (label: string, text: string) => getInput(label).fill(text),
    /** Answers the open picker with `HH:mm`, `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
    pickDateTime: async (text: string) => {
      await page.locator('.date-time-picker').fill(text)
      await pressControl('button', 'Done')
    },
  }
}

export type AppDriver = ReturnType<typeof createAppDriver>
