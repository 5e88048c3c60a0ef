import fc from 'fast-check'

import { createLog } from '@/domain/log/log'
import { DEFAULT_DEVICE } from '@/domain/records/device'
import { createWidgetSnapshot, selectWidgetInput } from '@/domain/shortcuts/widget-snapshot'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildRunningDraft, buildSession, buildStoppedDraft, GERMAN_LOCALE, NOW_MS, US_LOCALE } from '@test/support/builders'

function buildSnapshot({ log = {}, device = {}, locale = US_LOCALE, nowMs = NOW_MS } = {}) {
  return createWidgetSnapshot(selectWidgetInput(createLog(log), { ...DEFAULT_DEVICE, isPremium: true, ...device }, locale), nowMs)
}

/** Selects an entry as the native widgets do. */
function getVisibleText(snapshot, instantMs: number) {
  const { title, value, unit, caption } = snapshot.entries.findLast(entry => entry.startsAt <= instantMs)
  return { title, value, unit, caption }
}

describe('createWidgetSnapshot', () => {
  it.each([
    ['ml', US_LOCALE, '200', 'Last pump 1:40\u00A0PM'],
    ['oz', US_LOCALE, '6.8', 'Last pump 1:40\u00A0PM'],
    ['oz', GERMAN_LOCALE, '6,8', 'Last pump 13:40'],
  ])('formats the total in %s and the last pump in the locale (%#)', (unit, locale, value, caption) => {
    const sessions = [DAY_MS, 4 * HOUR_MS, HOUR_MS]
      .map(ageMs => buildSession({ startedAt: NOW_MS - ageMs, leftMl: 60, rightMl: 40 }))

    const snapshot = buildSnapshot({ log: { sessions, settings: { unit } }, locale })

    expect(getVisibleText(snapshot, NOW_MS)).toEqual({ title: 'Today', value, unit, caption })
  })

  it.each([
    ['no draft', null, 'No pumps yet', 'Start'],
    ['a running timer', buildRunningDraft(), 'Pumping now', 'Open timer'],
    ['a paused timer', buildRunningDraft({ pauses: [{ startedAt: NOW_MS, endedAt: null }] }), 'Timer paused', 'Open timer'],
    ['a stopped draft', buildStoppedDraft(), 'Pump not saved', 'Finish pump'],
  ])('describes %s and opens the start link', (_name, sessionDraft, caption, label) => {
    const snapshot = buildSnapshot({ log: { sessionDraft } })

    expect(snapshot.entries[0].caption).toBe(caption)
    expect(snapshot.button).toMatchObject({ label, url: 'milkwell://pump/start' })
  })

  it.each([
    ['no draft', null, false],
    ['a running timer', buildRunningDraft(), true],
    ['a stopped draft', buildStoppedDraft(), false],
  ])('sets the free tile for %s', (_name, sessionDraft, isActive) => {
    expect(buildSnapshot({ log: { sessionDraft }, device: { isPremium: false } }).tile.isActive).toBe(isActive)
  })

  it.each([
    ['app lock is on', { isLockEnabled: true }],
    ['the user has no Premium', { isPremium: false }],
  ])('holds no amount when %s', (_name, device) => {
    const snapshot = buildSnapshot({ log: { sessions: [buildSession({ leftMl: 177, rightMl: 0 })] }, device })

    expect(JSON.stringify(snapshot)).not.toMatch(/\b177\b/)
  })

  it('shows the time of the last pump while app lock is on', () => {
    const sessions = [buildSession({ startedAt: NOW_MS - HOUR_MS })]

    const snapshot = buildSnapshot({ log: { sessions }, device: { isLockEnabled: true } })

    expect(snapshot.entries[0]).toMatchObject({ title: 'Last pump', value: '1:40\u00A0PM', caption: 'Amounts hidden' })
  })

  it('links the free widget to the upgrade prompt', () => {
    expect(buildSnapshot({ device: { isPremium: false } }).button.url).toBe('milkwell://premium?reason=widget')
  })
})

describe('widget timeline', () => {
  it.each([
    ['midnight', 0, '2027-01-14T20:00-05:00', '2027-01-15T00:00-05:00'],
    ['a day start of 3 AM', 3, '2027-01-14T20:00-05:00', '2027-01-15T03:00-05:00'],
    ['the end of a 25-hour day', 0, '2026-11-01T00:30-04:00', '2026-11-02T00:00-05:00'],
    ['a day start that daylight saving skips', 2, '2027-03-13T20:00-05:00', '2027-03-14T03:00-04:00'],
  ])('resets the total at %s', (_name, dayStartHour, pumpTime, resetTime) => {
    const nowMs = Date.parse(pumpTime)
    const sessions = [buildSession({ startedAt: nowMs, leftMl: 60, rightMl: 40 })]

    const snapshot = buildSnapshot({ log: { sessions, settings: { dayStartHour } }, nowMs })

    expect(getVisibleText(snapshot, Date.parse(resetTime) - 1).value).toBe('100')
    expect(getVisibleText(snapshot, Date.parse(resetTime)).value).toBe('0')
  })

  it('replaces the time of the last pump with its date after 24 hours', () => {
    const snapshot = buildSnapshot({ log: { sessions: [buildSession({ startedAt: NOW_MS })] } })

    expect(getVisibleText(snapshot, NOW_MS + DAY_MS - 1).caption).toBe('Last pump 2:40\u00A0PM')
    expect(getVisibleText(snapshot, NOW_MS + DAY_MS).caption).toBe('Last pump Jan 14')
  })

  it('shows at any later time what a new snapshot would show', () => {
    const sessionArbitrary = fc.record({
      startedAt: fc.integer({ min: NOW_MS - 3 * DAY_MS, max: NOW_MS + DAY_MS }),
      utcOffsetMinutes: fc.constantFrom(-720, -300, 0, 840),
    }).map(buildSession)

    fc.assert(fc.property(
      fc.array(sessionArbitrary, { maxLength: 8 }),
      fc.integer({ min: 0, max: 8 }),
      fc.integer({ min: NOW_MS, max: NOW_MS + 5 * DAY_MS }),
      (sessions, dayStartHour, laterMs) => {
        const log = { sessions, settings: { dayStartHour } }
        const expectedText = getVisibleText(buildSnapshot({ log, nowMs: laterMs }), laterMs)

        expect(getVisibleText(buildSnapshot({ log }), laterMs)).toEqual(expectedText)
      },
    ), { seed: 1, numRuns: 200 })
  })
})
