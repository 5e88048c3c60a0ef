import { screen } from '@testing-library/react-native'

import { DAY_MS } from '@/domain/time'
import { enterText, launchApp, pickDateTime, pressButton } from '@test/support/app'
import { buildBags, buildSession, NOW_MS } from '@test/support/builders'

// 9 h 20 min of today remain, so February 13 ends in 30.39 days: 30.39 × 600 = 18,233 ml.
// Less a stash of 1,800 ml, that takes 16,433 / 900 = 18.26 days of pumping, which end on February 1.
const PLAN = { targetDay: '2027-02-13', dailyIntakeMl: 600 }

function launchWeaning({ settings = { weaningPlan: PLAN }, dailySupplyMl = 900, bagCount = 12, ...options } = {}) {
  const bags = buildBags(bagCount, { volumeMl: 150, location: 'freezer', pumpedAt: NOW_MS - 10 * DAY_MS })
  const sideMl = dailySupplyMl / 2
  const session = buildSession({ startedAt: NOW_MS - DAY_MS, leftMl: sideMl, rightMl: sideMl, destination: null })
  const log = { bags, sessions: dailySupplyMl > 0 ? [session] : [], settings }
  return launchApp({ path: '/weaning', device: { isPremium: true }, log, ...options })
}

async function chooseTargetDay(day) {
  await pressButton('Choose a date')
  await pressButton('Milk until')
  await pickDateTime(day)
}

describe('weaning estimate', () => {
  it('is locked on the free version, even with a stored plan', async () => {
    await launchWeaning({ path: '/forecast', device: { isPremium: false } })

    await pressButton('When can I stop?')

    expect(screen.getByRole('button', { name: 'Unlock the estimate' })).toBeOnTheScreen()
    expect(screen.queryByText('Feb 1')).toBeNull()
  })

  it('appears after a purchase', async () => {
    await launchWeaning({ device: { isPremium: false } })
    await pressButton('Unlock the estimate')

    await pressButton(/^Get Premium/)

    expect(screen.getByText('Feb 1')).toBeOnTheScreen()
  })

  it('proposes the daily need as the intake', async () => {
    await launchWeaning({ settings: { dailyNeedMl: 600 } })
    await chooseTargetDay(PLAN.targetDay)

    await pressButton('Show estimate')

    expect(screen.getByText('Feb 1')).toBeOnTheScreen()
    expect(screen.getByText(/cover the last 12 days, through Feb 13/)).toBeOnTheScreen()
  })

  it('remembers both inputs and leaves the daily need unchanged', async () => {
    const app = await launchWeaning({ settings: { dailyNeedMl: 300 } })
    await chooseTargetDay(PLAN.targetDay)
    await enterText('Full daily intake', '600')
    await pressButton('Show estimate')

    await app.relaunchApp({ path: '/weaning' })

    expect(screen.getByText('Feb 1')).toBeOnTheScreen()
    expect(app.readStoredLog().settings).toMatchObject({ weaningPlan: PLAN, dailyNeedMl: 300 })
  })

  it('updates when the intake changes', async () => {
    // (30.39 × 750 - 1,800) / 900 = 23.32 days
    await launchWeaning()
    await pressButton('Daily intake')

    await enterText('Full daily intake', '750')
    await pressButton('Show estimate')

    expect(screen.getByText('Feb 6')).toBeOnTheScreen()
  })

  it('requires an intake when there is no daily need', async () => {
    await launchWeaning({ settings: {} })
    await chooseTargetDay(PLAN.targetDay)

    await pressButton('Show estimate')

    expect(screen.getByText(/Enter an amount from 1 to 5,000\sml/)).toBeOnTheScreen()
  })

  it('refuses a date in the past', async () => {
    const app = await launchWeaning({ settings: { dailyNeedMl: 600 } })
    await chooseTargetDay('2027-01-10')

    await pressButton('Show estimate')

    expect(screen.getByText(/Choose a date after today/)).toBeOnTheScreen()
    expect(app.readStoredLog().settings.weaningPlan).toBeNull()
  })

  it('asks for a new date once the stored one has passed', async () => {
    const app = await launchWeaning()

    await app.suspendApp(31 * DAY_MS)

    expect(screen.getByText(/Your plan was for milk until Feb 13/)).toBeOnTheScreen()
  })

  it('gives the chart a spoken summary', async () => {
    // 1,800 + 0.39 × 300; plus 18 × 300; less 12 × 600.
    await launchWeaning()

    expect(screen.getByRole('img', { name: /1,917\sml on Jan 14, then 7,317\sml on Feb 1, then 117\sml on Feb 13/ })).toBeOnTheScreen()
  })

  it('states its assumptions and points to a health professional', async () => {
    await launchWeaning()

    expect(screen.getByRole('heading', { name: 'What this assumes' })).toBeOnTheScreen()
    expect(screen.getByText(/This is an estimate.*health professional/)).toBeOnTheScreen()
  })

  it.each([
    // 130 × 150 = 19,500 ml
    { name: 'a sufficient stash', options: { bagCount: 130 }, expectedText: /already covers every day through Feb 13/ },
    { name: 'no surplus', options: { bagCount: 0, dailySupplyMl: 600 }, expectedText: /pumping would carry on until your date/ },
    // 1,800 / (600 - 400) = 9 days
    { name: 'a supply below the intake', options: { dailySupplyMl: 400 }, expectedText: /until about Jan 23\. After that, about 200\sml a day/ },
    { name: 'a low supply without a stash', options: { bagCount: 0, dailySupplyMl: 400 }, expectedText: /for as long as you choose to pump/ },
    { name: 'no recent supply', options: { dailySupplyMl: 0 }, expectedText: /needs a day of pumps from the past week/ },
  ])('explains $name', async ({ options, expectedText }) => {
    await launchWeaning(options)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})
