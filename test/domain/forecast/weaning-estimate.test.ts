import { estimateWeaning } from '@/domain/forecast/weaning-estimate'
import { createLog } from '@/domain/log/log'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildBags } from '@test/support/builders'

const JANUARY_1_MS = Date.parse('2027-01-01T00:00:00-05:00')

/** By default: 30 days × 600 ml = 18,000 ml to feed, 900 ml pumped a day, and 12 × 150 = 1,800 ml frozen. */
function getEstimate({ bagCount = 12, pumpedAt = JANUARY_1_MS - DAY_MS, nowMs = JANUARY_1_MS, settings = {}, ...input } = {}) {
  const log = createLog({ bags: buildBags(bagCount, { volumeMl: 150, location: 'freezer', pumpedAt }), settings })
  return estimateWeaning(log, { targetDay: '2027-01-30', dailyIntakeMl: 600, dailySupplyMl: 900, ...input }, nowMs)
}

function getVolumesByDay({ series }) {
  return Object.fromEntries(series.segments.flat().map(({ day, lineMl }) => [day, lineMl]))
}

describe('estimateWeaning', () => {
  it.each([
    // (18,000 - 1,800) / 900 = 18 days exactly.
    { targetDay: '2027-01-30', lastPumpDay: '2027-01-18', stashDayCount: 12 },
    // (18,600 - 1,800) / 900 = 18.7 days.
    { targetDay: '2027-01-31', lastPumpDay: '2027-01-19', stashDayCount: 12 },
    // (2,400 - 1,800) / 900 = 0.7 days.
    { targetDay: '2027-01-04', lastPumpDay: '2027-01-01', stashDayCount: 3 },
  ])('ends pumping on $lastPumpDay for milk until $targetDay', ({ targetDay, ...expected }) => {
    expect(getEstimate({ targetDay }).outcome).toEqual({ kind: 'early_stop', ...expected })
  })

  it('charts the stash rising by the surplus and then falling by the intake', () => {
    // 1,800 + 300; 1,800 + 18 × 300; 7,200 - 600; 7,200 - 12 × 600.
    expect(getVolumesByDay(getEstimate())).toMatchObject({ '2027-01-01': 2100, '2027-01-18': 7200, '2027-01-19': 6600, '2027-01-30': 0 })
  })

  it('counts only the remainder of today, up to "Day starts at"', () => {
    // 16:00 to 04:00 is half a day: 1,800 + 300 / 2.
    const estimate = getEstimate({ nowMs: JANUARY_1_MS + 16 * HOUR_MS, settings: { dayStartHour: 4 } })

    expect(getVolumesByDay(estimate)['2027-01-01']).toBe(1950)
  })

  it('does not count stored milk after its expiry', () => {
    // 40 × 150 = 6,000 ml expires as January 4 begins. 3 × 600 = 1,800 ml is fed by then, and 4,200 ml is lost.
    const estimate = getEstimate({ bagCount: 40, pumpedAt: Date.parse('2026-07-04T00:00:00-04:00') })

    expect(estimate).toMatchObject({ outcome: { lastPumpDay: '2027-01-18' }, expiringMl: 4200 })
    // 6,000 + 3 × 300; then 6,900 + 300 - 4,200.
    expect(getVolumesByDay(estimate)).toMatchObject({ '2027-01-03': 6900, '2027-01-04': 3000 })
  })

  it('does not count milk that is yet to be pumped after its expiry', () => {
    // By volume, 365 × 500 / 2,000 = 92 days suffice. But only milk from July 1 on keeps through December 31.
    const estimate = getEstimate({ bagCount: 0, targetDay: '2027-12-31', dailyIntakeMl: 500, dailySupplyMl: 2000 })

    expect(estimate.outcome).toEqual({ kind: 'early_stop', lastPumpDay: '2027-07-01', stashDayCount: 183 })
    // Through June 30, 181 days less the clock change's hour give 361,917 ml. It feeds 363 days, through December 29.
    expect(estimate.expiringMl).toBeCloseTo(361_917 - 363 * 500, 0)
  })

  it.each([900, 0])('needs no pumping if the stash reaches the date, with a supply of %i ml', (dailySupplyMl) => {
    // 3 × 600 = 1,800 ml.
    expect(getEstimate({ targetDay: '2027-01-03', dailySupplyMl }).outcome).toEqual({ kind: 'stash_sufficient' })
  })

  it.each(['2027-01-30', '2027-12-31'])('pumps through %s without a surplus or a stash', (targetDay) => {
    expect(getEstimate({ bagCount: 0, dailySupplyMl: 600, targetDay }).outcome).toEqual({ kind: 'no_surplus' })
  })

  it('treats a supply within half a display step of the intake as equal to it', () => {
    // 1 ml is 0.03 oz.
    expect(getEstimate({ bagCount: 0, dailySupplyMl: 599, settings: { unit: 'oz' } }).outcome).toEqual({ kind: 'no_surplus' })
  })

  it.each([
    // 16,200 / 600 = 27 days.
    { dailySupplyMl: 600, lastPumpDay: '2027-01-27' },
    // 16,200 / 580 = 27.9 days, during which the stash falls by only 28 × 20 = 560 ml.
    { dailySupplyMl: 580, lastPumpDay: '2027-01-28' },
  ])('ends early on the stash with a supply of $dailySupplyMl ml and no surplus', ({ dailySupplyMl, lastPumpDay }) => {
    expect(getEstimate({ dailySupplyMl }).outcome).toMatchObject({ kind: 'early_stop', lastPumpDay })
  })

  it('reports when the stash runs out if the supply is below the intake', () => {
    // 1,800 / (600 - 350) = 7.2 days.
    const estimate = getEstimate({ dailySupplyMl: 350 })

    expect(estimate.outcome).toEqual({ kind: 'shortfall', depletionDay: '2027-01-08', dailyShortfallMl: 250 })
    expect(getVolumesByDay(estimate)).toMatchObject({ '2027-01-07': 50, '2027-01-08': 0, '2027-01-30': 0 })
  })

  it('reports when the stash runs out without a supply', () => {
    // 10 × 150 / 600 = 2.5 days.
    expect(getEstimate({ bagCount: 10, dailySupplyMl: 0 }).outcome).toEqual({ kind: 'no_supply', depletionDay: '2027-01-03' })
  })
})
