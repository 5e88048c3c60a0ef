import dayjs from 'dayjs'

import { DAILY_VOLUME_RANGE } from '@/domain/records/settings'
import { createFailure, createSuccess } from '@/domain/result'
import { resolveVolume } from '@/domain/volume-draft'

import type { WeaningPlan } from '@/domain/records/settings'
import type { Result } from '@/domain/result'
import type { DayKey } from '@/domain/time'
import type { VolumeDraft } from '@/domain/volume-draft'

export const MAX_PLAN_YEARS = 2

export interface WeaningForm {
  targetDay: DayKey | null
  intake: VolumeDraft
}

/** Returns true for a day after `today` and at most `MAX_PLAN_YEARS` ahead. */
export function isValidTargetDay(targetDay: DayKey | null, today: DayKey): boolean {
  return targetDay !== null && targetDay > today && !dayjs(today).add(MAX_PLAN_YEARS, 'year').isBefore(targetDay)
}

export function resolveDailyIntake(intake: VolumeDraft): Result<number, 'invalid_amount'> {
  return resolveVolume(intake, DAILY_VOLUME_RANGE)
}

export function validateWeaningForm(form: WeaningForm, today: DayKey): Result<WeaningPlan, 'invalid_date' | 'invalid_amount'> {
  if (form.targetDay === null || !isValidTargetDay(form.targetDay, today)) {
    return createFailure('invalid_date')
  }
  const intake = resolveDailyIntake(form.intake)
  return intake.ok ? createSuccess({ targetDay: form.targetDay, dailyIntakeMl: intake.value }) : intake
}
