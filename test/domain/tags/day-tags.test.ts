import { createLog, EMPTY_LOG } from '@/domain/log/log'
import { addDayTag, listKnownTags, removeDayTag } from '@/domain/tags/day-tags'
import { unwrapResult } from '@test/support/builders'
import { TODAY } from '@test/support/history'

describe('addDayTag', () => {
  it.each([
    ['Little Sleep', 'little sleep'],
    ['  New \n flange ', 'New flange'],
    ['x'.repeat(30), 'x'.repeat(30)],
    ['🦷 שיניים', '🦷 שיניים'],
  ])('stores %j as %j', (text, expectedTag) => {
    expect(unwrapResult(addDayTag(EMPTY_LOG, TODAY, text)).dayTags).toEqual([{ date: TODAY, tags: [expectedTag] }])
  })

  it.each(['', '   ', 'tired, hungry', 'x'.repeat(31)])('refuses %j', (text) => {
    expect(addDayTag(EMPTY_LOG, TODAY, text)).toEqual({ ok: false, error: 'invalid_tag' })
  })

  it('stores a tag once for each day, in any letter case', () => {
    const log = createLog({ dayTags: [{ date: TODAY, tags: ['Oatmeal'] }] })

    expect(unwrapResult(addDayTag(log, TODAY, 'OATMEAL')).dayTags).toEqual(log.dayTags)
  })

  it('keeps the days in ascending order', () => {
    const log = createLog({ dayTags: [{ date: TODAY, tags: ['sick'] }] })

    const { dayTags } = unwrapResult(addDayTag(log, '2027-01-02', 'work'))

    expect(dayTags.map(dayTag => dayTag.date)).toEqual(['2027-01-02', TODAY])
  })
})

describe('removeDayTag', () => {
  it('removes the day with its last tag', () => {
    const log = createLog({ dayTags: [{ date: TODAY, tags: ['sick'] }] })

    expect(removeDayTag(log, TODAY, 'sick').dayTags).toEqual([])
  })
})

describe('listKnownTags', () => {
  it('ends with the custom tags, most recently used first', () => {
    const dayTags = [{ date: '2027-01-02', tags: ['Oatmeal', 'sick'] }, { date: TODAY, tags: ['Teething'] }]

    expect(listKnownTags(dayTags).slice(-2)).toEqual(['Teething', 'Oatmeal'])
  })
})
