import { createLog } from '@/domain/log/log'
import { planNotifications } from '@/domain/notifications/plan-notifications'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { GRANTED_PERMISSIONS } from '@dev/fakes/notifier'
import { buildBag, buildPitcher, buildRunningDraft, NOW_MS } from '@test/support/builders'
import { buildReminder, parseLocalTime } from '@test/support/reminder-builders'

function createPlan(content, contextOverrides = {}) {
  const context = { nowMs: NOW_MS, isPremium: true, permissionState: GRANTED_PERMISSIONS, testDueAt: null, ...contextOverrides }
  return planNotifications(createLog({ settings: { areExpiryAlertsEnabled: true }, ...content }), context)
}

function buildExpiringBags(expiryTimes: string[]) {
  return expiryTimes.map(expiryTime => buildBag({ expiresAt: parseLocalTime(expiryTime) }))
}

describe('timer notifications', () => {
  it('plans the goal and the forgotten timer', () => {
    expect(createPlan({ sessionDraft: buildRunningDraft() })).toMatchObject([
      { title: 'Goal reached', dueAt: NOW_MS + 20 * MINUTE_MS },
      { title: 'Still pumping?', dueAt: NOW_MS + HOUR_MS },
    ])
  })

  it('omits the goal while the timer is paused', () => {
    const sessionDraft = buildRunningDraft({ pauses: [{ startedAt: NOW_MS, endedAt: null }] })

    expect(createPlan({ sessionDraft })).toMatchObject([{ title: 'Still pumping?' }])
  })

  it.each([[1, 1], [0, 0]])('at %i ms before the last notification plans %i', (leadTimeMs, expectedCount) => {
    const plan = createPlan({ sessionDraft: buildRunningDraft() }, { nowMs: NOW_MS + HOUR_MS - leadTimeMs })

    expect(plan).toHaveLength(expectedCount)
  })
})

describe('reminders', () => {
  it('ends with a renewal notice in place of the first reminder that does not fit', () => {
    const [lastReminder, lastEntry] = createPlan({ reminder: buildReminder() }).slice(-2)

    expect(lastEntry).toMatchObject({ kind: 'renewal', dueAt: lastReminder.dueAt + 3 * HOUR_MS })
  })

  it('omits a pending test reminder once reminders are off', () => {
    expect(createPlan({}, { testDueAt: NOW_MS + 5000 })).toEqual([])
  })

  it.each([
    [{}, { style: 'alarm', fullScreen: true }],
    [{ fullScreen: 'denied' }, { style: 'alarm', fullScreen: false }],
    [{ alarms: 'denied' }, { style: 'notification', fullScreen: false, isTimeSensitive: true }],
    [{ alarms: 'unsupported' }, { style: 'notification', fullScreen: false, isTimeSensitive: true }],
    [{ notifications: 'denied' }, { style: 'notification' }],
  ])('delivers a full-screen alarm under %j as %j', (permissions, expectedDelivery) => {
    const reminder = buildReminder({ style: 'alarm', fullScreen: true })

    const plan = createPlan({ reminder }, { permissionState: { ...GRANTED_PERMISSIONS, ...permissions } })

    expect(plan[0]).toMatchObject(expectedDelivery)
  })
})

describe('expiry alerts', () => {
  it('plans none on the free version', () => {
    expect(createPlan({ bags: [buildBag()] }, { isPremium: false })).toEqual([])
  })

  it('plans none while they are switched off', () => {
    expect(createPlan({ bags: [buildBag()], settings: { areExpiryAlertsEnabled: false } })).toEqual([])
  })

  it('gives bags that expire on one day one alert, 24 hours before the first', () => {
    const bags = buildExpiringBags(['2027-01-17 18:00', '2027-01-17 09:00', '2027-01-18 09:30'])

    expect(createPlan({ bags })).toMatchObject([
      { title: '2 bags expire soon', dueAt: parseLocalTime('2027-01-16 09:00') },
      { title: 'A bag expires soon', dueAt: parseLocalTime('2027-01-17 09:30') },
    ])
  })

  it('alerts for a later bag when the first bag of its day has less than 24 hours left', () => {
    const plan = createPlan({ bags: buildExpiringBags(['2027-01-15 09:00', '2027-01-15 18:00']) })

    expect(plan).toMatchObject([{ title: 'A bag expires soon', dueAt: parseLocalTime('2027-01-14 18:00') }])
  })

  it('keeps the alert of a bag that expires on the same day as a thawed bag', () => {
    const thawedBag = buildBag({ thawedAt: NOW_MS, expiresAt: NOW_MS + DAY_MS })

    const plan = createPlan({ bags: [thawedBag, ...buildExpiringBags(['2027-01-15 18:00'])] })

    expect(plan).toMatchObject([{ dueAt: parseLocalTime('2027-01-14 18:00') }])
  })

  it('alerts 24 hours before the open pitcher expires', () => {
    const pitcher = buildPitcher([{}])

    expect(createPlan({ pitcher })).toMatchObject([{ kind: 'pitcher_expiry', dueAt: pitcher.expiresAt - DAY_MS }])
  })

  it('plans none for an emptied pitcher', () => {
    expect(createPlan({ pitcher: { ...buildPitcher([{}]), state: 'emptied' } })).toEqual([])
  })

  it('alerts while reminders are paused', () => {
    const plan = createPlan({ bags: [buildBag()], reminder: buildReminder({ pausedUntil: NOW_MS + 10 * DAY_MS }) })

    expect(plan[0].kind).toBe('bag_expiry')
  })

  it('ends with a renewal notice when more alerts exist than fit', () => {
    const bags = Array.from({ length: 13 }, (_, index) => buildBag({ expiresAt: NOW_MS + (index + 2) * DAY_MS }))

    expect(createPlan({ bags }).at(-1)).toMatchObject({ kind: 'renewal', dueAt: NOW_MS + 13 * DAY_MS })
  })
})
