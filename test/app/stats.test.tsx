import { fireEvent, screen } from '@testing-library/react-native'

import { listDays } from '@/domain/time'
import { advanceTime, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildFeed, GERMAN_LOCALE } from '@test/support/builders'
import { buildNoonSession, TODAY } from '@test/support/history'
import { simulateSlowJobs } from '@test/support/slow-jobs'

function launchStats(log = {}, options = {}) {
  return launchApp({ path: '/stats', log, ...options })
}

function buildRecentSessions() {
  return [buildNoonSession('2027-01-12', 600), buildNoonSession('2027-01-13', 800), buildNoonSession(TODAY, 100)]
}

describe('week', () => {
  it('offers to log a pump when there is none', async () => {
    await launchStats()

    expect(screen.getByRole('button', { name: 'Log a pump' })).toBeOnTheScreen()
  })

  it('has a spoken summary', async () => {
    await launchStats({ sessions: buildRecentSessions() })

    expect(screen.getByRole('img', { name: /^Daily totals, Jan 10 – Jan 16: 1,500\sml from 3 pumps/ })).toBeOnTheScreen()
  })

  it('follows the first weekday of the locale', async () => {
    await launchStats({ sessions: buildRecentSessions() }, { locale: GERMAN_LOCALE })

    expect(screen.getByText(/^11 Jan – 17 Jan/)).toBeOnTheScreen()
  })

  it('shows the figures of a tapped day', async () => {
    await launchStats({ sessions: [buildNoonSession(TODAY, 0, { leftMl: 65, rightMl: 45 })] })

    await pressButton(/^Thursday, January 14/)

    expect(screen.getByText(/^65\sml$/)).toBeOnTheScreen()
    expect(screen.getByText('20 min')).toBeOnTheScreen()
  })

  it('tags a day without pumps', async () => {
    await launchStats({ sessions: buildRecentSessions() })

    await pressButton(/^Monday, January 11/)
    await pressButton(/^Tags for Mon, Jan 11/)
    await pressControl('checkbox', 'Sick')
    await pressButton('Done')

    expect(screen.getByRole('button', { name: 'Monday, January 11, no pumps, sick' })).toBeOnTheScreen()
  })

  it('disables a day that has not begun', async () => {
    await launchStats({ sessions: buildRecentSessions() })

    expect(screen.getByRole('button', { name: /^Friday, January 15/ })).toBeDisabled()
  })

  it('compares pumped with fed', async () => {
    const feeds = [buildFeed({ amountMl: 90 }), buildFeed({ amountMl: 40, source: 'formula' })]

    await launchStats({ sessions: [buildNoonSession(TODAY, 100)], feeds })

    expect(screen.getByRole('img', { name: /^Pumped: 100\sml\. Milk fed: 90\sml\. Formula: 40\sml$/ })).toBeOnTheScreen()
  })

  it.each(['Previous week', 'Next week'])('disables %s in the only week', async (name) => {
    await launchStats({ sessions: buildRecentSessions() })

    expect(screen.getByRole('button', { name })).toBeDisabled()
  })
})

describe('stats limit', () => {
  async function openWeekOfDay31() {
    await launchStats({ sessions: [buildNoonSession('2026-12-15', 310), buildNoonSession('2026-12-16', 300)] })
    for (let weekCount = 0; weekCount < 4; weekCount += 1) {
      await pressButton('Previous week')
    }
  }

  it('hides day 31 on the free version', async () => {
    await openWeekOfDay31()

    expect(screen.getByRole('button', { name: 'Tuesday, December 15, needs Premium' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Wednesday, December 16, 300\sml$/ })).toBeOnTheScreen()
  })

  it('shows day 31 after a purchase', async () => {
    await openWeekOfDay31()

    await pressButton(/^Tuesday, December 15/)
    await pressButton(/^Get Premium/)

    expect(screen.getByRole('button', { name: /^Tuesday, December 15, 310\sml$/ })).toBeOnTheScreen()
  })
})

describe('trends', () => {
  async function openTrends(log, isPremium = true) {
    await launchStats(log, { device: { isPremium } })
    await pressControl('radio', 'Trends')
  }

  it('is locked on the free version', async () => {
    await openTrends({ sessions: buildRecentSessions() }, false)

    expect(screen.getByRole('button', { name: 'Unlock trends' })).toBeOnTheScreen()
    expect(screen.queryByRole('img', { name: /^Supply/ })).not.toBeOnTheScreen()
  })

  it('waits for the first full day', async () => {
    await openTrends({ sessions: [buildNoonSession(TODAY)] })

    expect(screen.getByText('Trends need one full day')).toBeOnTheScreen()
  })

  it.each([
    /^Supply as a 7-day average, Jan 12 – Jan 13: 600\sml on Jan 12, then 700\sml on Jan 13$/,
    /^Average pump by time of day: night no pumps, morning no pumps, afternoon 700\sml, evening no pumps$/,
    /^Sick · 1 day: 600\sml\. 1 other day: 800\sml$/,
  ])('has the spoken summary %s', async (name) => {
    await openTrends({ sessions: buildRecentSessions(), dayTags: [{ date: '2027-01-12', tags: ['sick'] }] })

    expect(screen.getByRole('img', { name })).toBeOnTheScreen()
  })

  it('reaches the first pump with All', async () => {
    await openTrends({ sessions: [buildNoonSession('2025-03-01', 500)] })

    await pressControl('radio', 'All')

    expect(screen.getByText('Mar 1, 2025 · 7-day average')).toBeOnTheScreen()
  })

  it('shows the average of a touched day', async () => {
    await openTrends({ sessions: buildRecentSessions() })
    const chart = screen.getByRole('img', { name: /^Supply/ })
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 200 } } })

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 40 } })

    expect(screen.getByText('600 ml a day')).toBeOnTheScreen()
  })

  it('shows progress until a slow computation ends', async () => {
    const sessions = listDays({ firstDay: '2026-12-01', lastDay: TODAY }).map(day => buildNoonSession(day))
    await launchStats({ sessions }, { device: { isPremium: true } })
    simulateSlowJobs()

    await pressControl('radio', 'Trends')
    expect(screen.getByRole('progressbar', { name: 'Adding up your pumps' })).toBeOnTheScreen()
    await advanceTime(1000)

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen()
  })
})
