import { SIDE_VOLUME_RANGE } from '@/domain/records/session'
import { getVolumeDraftText, parseVolumeDraft, resolveVolume, stepVolumeDraft } from '@/domain/volume-draft'

describe('parseVolumeDraft', () => {
  it.each([
    ['2,5', 'oz', 73.93],
    ['2.5', 'oz', 73.93],
    ['2.25', 'oz', 66.54],
    ['.5', 'ml', 0.5],
    ['4.', 'ml', 4],
    [' 60 ', 'ml', 60],
    ['', 'ml', 0],
  ] as const)('reads "%s" %s as %d ml', (text, unit, expectedMl) => {
    expect(parseVolumeDraft({ text, unit })).toBe(expectedMl)
  })

  it.each(['abc', '-5', '1e2', '1.2.3', '6 0', ',', '60ml', '0x10'])('rejects "%s"', (text) => {
    expect(parseVolumeDraft({ text, unit: 'ml' })).toBeNull()
  })
})

describe('resolveVolume', () => {
  it.each([['500', 'ml', true], ['501', 'ml', false], ['16.9', 'oz', true], ['17', 'oz', false]] as const)(
    'accepts %s %s for one side: %s',
    (text, unit, expected) => {
      expect(resolveVolume({ text, unit }, SIDE_VOLUME_RANGE).ok).toBe(expected)
    },
  )
})

describe('getVolumeDraftText', () => {
  it('converts text that was typed in another unit', () => {
    expect(getVolumeDraftText({ text: '118', unit: 'ml' }, 'oz', ',')).toBe('4,0')
  })

  it('keeps invalid text when the unit changes', () => {
    expect(getVolumeDraftText({ text: 'abc', unit: 'ml' }, 'oz', '.')).toBe('abc')
  })
})

describe('stepVolumeDraft', () => {
  it.each([
    [62, 1, 'ml', 65],
    [62, -1, 'ml', 60],
    [0, -1, 'ml', 0],
    [500, 1, 'ml', 500],
    [73.93, 1, 'oz', 88.72],
  ] as const)('steps %d ml in direction %i, in %s, to %d ml', (volumeMl, direction, unit, expectedMl) => {
    expect(stepVolumeDraft(volumeMl, direction, unit, 500)).toBe(expectedMl)
  })
})
