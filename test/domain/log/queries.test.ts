import fc from 'fast-check'

import { changeSessions, createLog } from '@/domain/log/log'
import { listMonthKeys } from '@/domain/log/monthly-collection'
import { findLastSession, getSessionDay, listSessionsInRange } from '@/domain/log/queries'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildSession, NOW_MS } from '@test/support/builders'

it('finds a session on its own day for any offset and day start near a month boundary', () => {
  const boundaryMs = Date.UTC(2027, 1, 1)
  fc.assert(fc.property(
    fc.integer({ min: boundaryMs - 2 * DAY_MS, max: boundaryMs + 2 * DAY_MS }),
    fc.integer({ min: -720, max: 840 }),
    fc.integer({ min: 0, max: 8 }),
    (startedAt, utcOffsetMinutes, dayStartHour) => {
      const session = buildSession({ startedAt, utcOffsetMinutes })
      const day = getSessionDay(session, dayStartHour)
      const log = createLog({ sessions: [session] })

      const sessions = listSessionsInRange(log.sessions, { firstDay: day, lastDay: day }, dayStartHour)

      expect(sessions).toEqual([session])
    },
  ), { seed: 20270114 })
})

it('skips a future session when finding the last one', () => {
  const pastSession = buildSession({ startedAt: NOW_MS - 60 * DAY_MS })
  const log = createLog({ sessions: [pastSession, buildSession({ startedAt: NOW_MS + HOUR_MS })] })

  expect(findLastSession(log.sessions, NOW_MS)).toEqual(pastSession)
})

it('moves a redated session to its new month', () => {
  const session = buildSession()
  const changes = { removed: [session], added: [{ ...session, startedAt: NOW_MS - 30 * DAY_MS }] }

  const log = changeSessions(createLog({ sessions: [session] }), changes)

  expect(listMonthKeys(log.sessions)).toEqual(['2026-12'])
})
