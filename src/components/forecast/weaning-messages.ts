import { getRelativeDayName } from '@/domain/format/formatter'
import { FROZEN_LIMIT_MONTHS } from '@/domain/stash/expiry'

import type { WeaningEstimate, WeaningInput, WeaningOutcome } from '@/domain/forecast/weaning-estimate'
import type { Formatter } from '@/domain/format/formatter'
import type { DayKey } from '@/domain/time'

interface OutcomeText {
  caption: string
  headline: string
  message: string
}

const LAST_DAY_CAPTION = 'Estimated last day of pumping'

export function describeOutcome(outcome: WeaningOutcome, input: WeaningInput, today: DayKey, formatter: Formatter): OutcomeText {
  const { formatCount, formatDate, formatVolume } = formatter
  const targetDate = formatDate(input.targetDay)

  function formatHeadlineDate(day: DayKey): string {
    return getRelativeDayName(day, today) ?? formatDate(day)
  }

  switch (outcome.kind) {
    case 'early_stop':
      return {
        caption: LAST_DAY_CAPTION,
        headline: formatHeadlineDate(outcome.lastPumpDay),
        message: `That’s the earliest you could stop. Your stash would then cover the last ${formatCount(outcome.stashDayCount, 'day')}, through ${targetDate}.`,
      }
    case 'stash_sufficient':
      return {
        caption: 'By this estimate',
        headline: 'You have enough',
        message: `Your stash already covers every day through ${targetDate}. You could wind down whenever you feel ready.`,
      }
    case 'no_surplus':
      return {
        caption: LAST_DAY_CAPTION,
        headline: formatHeadlineDate(input.targetDay),
        message: 'Your milk covers what your baby drinks. There’s little extra to store, so pumping would carry on until your date.',
      }
    case 'shortfall': {
      const gap = `about ${formatVolume(outcome.dailyShortfallMl)} a day would come from nursing, formula or donor milk`
      return {
        caption: 'Every bit you pump counts',
        headline: `${formatVolume(input.dailySupplyMl)} a day`,
        message: outcome.depletionDay === today
          ? `Your baby can have your milk for as long as you choose to pump. There’s no extra to store for now, and ${gap}. Many families combine them.`
          : `If you keep pumping, your milk and your stash cover every feed until about ${formatDate(outcome.depletionDay)}. After that, ${gap}. Many families combine them.`,
      }
    }
    case 'no_supply': {
      const stashSentence = outcome.depletionDay === today ? '' : `Your stash alone lasts until about ${formatDate(outcome.depletionDay)}. `
      return {
        caption: LAST_DAY_CAPTION,
        headline: 'Too soon to say',
        message: `${stashSentence}The estimate needs a day of pumps from the past week. Log today’s and check back tomorrow.`,
      }
    }
  }
}

/** Returns the chart's spoken summary: its first, marked and last values. */
export function describeStashSeries({ series }: WeaningEstimate, { formatDate, formatVolume }: Formatter): string {
  const days = [series.range.firstDay, series.markedDay, series.range.lastDay]
  const values = series.segments.flat().filter(({ day }) => days.includes(day))
  return `Estimated stash: ${values.map(({ day, lineMl }) => `${formatVolume(lineMl)} on ${formatDate(day)}`).join(', then ')}`
}

export function listAssumptions({ expiringMl }: WeaningEstimate, { formatVolume }: Formatter): string[] {
  return [
    'Your supply and your baby’s intake stay as they are. Winding down gradually takes extra time.',
    `Stored milk is fed before new milk, and new milk is frozen and keeps ${FROZEN_LIMIT_MONTHS.freezer} months.`,
    expiringMl > 0
      ? `About ${formatVolume(expiringMl)} expires before it’s fed, and isn’t counted.`
      : 'Fed in that order, none of your milk expires before your date.',
  ]
}
