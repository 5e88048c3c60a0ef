import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS } from '@/domain/time'
import { enterText, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildBag, buildBags, buildFeed, NOW_MS } from '@test/support/builders'

function buildLogWithFeeds() {
  const feeds = [1, 2, 3].map(ageDays => buildFeed({ fedAt: NOW_MS - ageDays * DAY_MS, amountMl: 350 }))
  return { feeds, bags: [buildBag({ volumeMl: 700 })], settings: { dailyNeedMl: 700 } }
}

describe('days left', () => {
  it('acceptance check 6: 700 ml lasts 1.0 days at 700 ml a day, and 1.5 with another 350 ml', async () => {
    await launchApp({ path: '/stash', log: { bags: [buildBag({ volumeMl: 700 })], settings: { dailyNeedMl: 700 } } })
    expect(screen.getByText('1.0 days')).toBeOnTheScreen()

    await pressButton('Add Bag')
    await enterText('Volume', '350')
    await pressButton('Save')

    expect(screen.getByText('1.5 days')).toBeOnTheScreen()
  })

  it('appears on Home after Set daily need', async () => {
    await launchApp({ log: { bags: [buildBag({ volumeMl: 900 })] } })

    await pressButton('Set daily need')
    await enterText('Amount', '600')
    await pressButton('Save')

    expect(screen.getByText('1.5 days')).toBeOnTheScreen()
  })

  it('explains that the average of the feeds was used', async () => {
    await launchApp({ log: buildLogWithFeeds() })

    await pressButton('2.0 days')

    expect(screen.getByText(/average over 3 days of feeds/)).toBeOnTheScreen()
  })

  it('shows its calculation with the daily need', async () => {
    await launchApp({ log: buildLogWithFeeds() })
    await pressButton('2.0 days')

    await pressButton('Daily need')

    expect(screen.getByText(/700\sml lasts 2\.0 days at 350\sml a day/)).toBeOnTheScreen()
  })

  it('ignores the feeds with Always use my number', async () => {
    await launchApp({ log: buildLogWithFeeds() })
    await pressButton('2.0 days')
    await pressButton('Daily need')

    await pressControl('switch', 'Always use my number')
    await pressButton('Save')
    await pressButton('Back')

    expect(screen.getByText('1.0 days')).toBeOnTheScreen()
  })

  it('states the allowed range for an invalid daily need in Settings', async () => {
    await launchApp({ path: '/settings' })
    await pressButton('Daily need')

    await enterText('Amount', '5001')
    await pressButton('Save')

    expect(screen.getByText(/Enter an amount from 1 to 5,000\sml/)).toBeOnTheScreen()
  })
})

describe('stash shortcut', () => {
  it.each([
    ['Empty', []],
    ['2 bags', buildBags(2)],
    ['1 expired', [buildBag(), buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS })]],
    ['1 to use soon', [buildBag(), buildBag({ pumpedAt: NOW_MS - 80 * HOUR_MS })]],
  ])('says "%s" and opens Stash', async (expectedCaption, bags) => {
    await launchApp({ log: { bags } })

    await pressButton(`Stash, ${expectedCaption}`)

    expect(screen.getByRole('tab', { name: 'Stash' })).toBeSelected()
  })
})
