import * as themeHooks from '@/hooks/use-theme'
import { advanceTime, launchApp } from '@test/support/app'
import { buildRunningDraft } from '@test/support/builders'
import { buildPowerPumpDraft, getInstantMs } from '@test/support/power-pump-builders'

// Every text, icon and drawing calls useTheme, so its calls count the visible parts that render.
it.each([
  ['the ring, the clock’s two lines and the clock on Home', buildRunningDraft(), 4],
  ['one arc, the countdown and the countdown on Home', buildPowerPumpDraft(getInstantMs(-35)), 3],
])('renders only %s for a tick', async (_name, sessionDraft, expectedCount) => {
  await launchApp({ log: { sessionDraft } })
  await advanceTime(1000)
  const useTheme = jest.spyOn(themeHooks, 'useTheme').mockClear()

  await advanceTime(1000)

  expect(useTheme).toHaveBeenCalledTimes(expectedCount)
})
