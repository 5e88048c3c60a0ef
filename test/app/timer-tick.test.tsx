import * as themeHooks from '@/hooks/use-theme'
import { advanceTime, launchApp } from '@test/support/app'
import { buildRunningDraft } from '@test/support/builders'

// Every text, icon and drawing calls useTheme, so its calls count the visible parts that render.
it('renders only the ring, the clock’s two lines and the clock on Home for a tick', async () => {
  await launchApp({ log: { sessionDraft: buildRunningDraft() } })
  await advanceTime(1000)
  const useTheme = jest.spyOn(themeHooks, 'useTheme')

  await advanceTime(1000)

  expect(useTheme).toHaveBeenCalledTimes(4)
})
