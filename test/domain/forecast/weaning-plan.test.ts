import { validateWeaningForm } from '@/domain/forecast/weaning-plan'
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/records/settings'

const TODAY = '2027-01-14'

describe('validateWeaningForm', () => {
  it.each(['2027-01-15', '2029-01-14'])('accepts targetDay %s', (targetDay) => {
    // 25.5 × 29.5735 = 754.12 ml
    expect(validateWeaningForm({ targetDay, intake: { text: '25,5', unit: 'oz' } }, TODAY))
      .toEqual({ ok: true, value: { targetDay, dailyIntakeMl: 754.12 } })
  })

  it.each([null, '2027-01-13', TODAY, '2029-01-15'])('rejects targetDay %s', (targetDay) => {
    expect(validateWeaningForm({ targetDay, intake: 700 }, TODAY)).toEqual({ ok: false, error: 'invalid_date' })
  })

  it.each(['', '0', '5001', 'a lot'])('rejects intake "%s"', (text) => {
    expect(validateWeaningForm({ targetDay: '2027-06-01', intake: { text, unit: 'ml' } }, TODAY))
      .toEqual({ ok: false, error: 'invalid_amount' })
  })
})

describe('settingsSchema', () => {
  it('reads settings that were stored without weaningPlan', () => {
    expect(settingsSchema.parse({ ...DEFAULT_SETTINGS, weaningPlan: undefined }).weaningPlan).toBeNull()
  })
})
