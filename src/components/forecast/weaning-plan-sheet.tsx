import CalendarHeart from 'lucide-react-native/icons/calendar-heart'
import { useController, useForm } from 'react-hook-form'

import { Button } from '@/components/ui/button'
import { DateTimeRow } from '@/components/ui/date-time-row'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { isValidTargetDay, MAX_PLAN_YEARS, resolveDailyIntake, validateWeaningForm } from '@/domain/forecast/weaning-plan'
import { DAILY_VOLUME_RANGE } from '@/domain/records/settings'
import { addDays, getDayStartMs, getLocalDayKey } from '@/domain/time'
import { useToday } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStashSummary } from '@/hooks/use-stash-summary'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import type { WeaningForm } from '@/domain/forecast/weaning-plan'
import type { ReactNode } from 'react'

function WeaningPlanFields({ onSaved }: { onSaved: () => void }): ReactNode {
  const { settingsActions } = useStores()
  const formatter = useFormatter()
  const today = useToday()
  const submitForm = useSubmit()
  const plan = useLog(log => log.settings.weaningPlan)
  const { dailyNeed } = useStashSummary()
  const { control, handleSubmit } = useForm<WeaningForm>({
    defaultValues: {
      targetDay: plan && isValidTargetDay(plan.targetDay, today) ? plan.targetDay : null,
      intake: plan?.dailyIntakeMl ?? dailyNeed?.volumeMl ?? 0,
    },
  })
  const targetDay = useController({ control, name: 'targetDay', rules: { validate: day => isValidTargetDay(day, today) } })
  const intake = useController({ control, name: 'intake', rules: { validate: (_, form) => resolveDailyIntake(form.intake).ok } })

  function saveForm(form: WeaningForm): void {
    const result = validateWeaningForm(form, today)
    submitForm(() => result.ok ? settingsActions.updateSettings({ weaningPlan: result.value }) : result, 'Plan saved', onSaved)
  }

  return (
    <>
      <ListGroup>
        <DateTimeRow
          icon={CalendarHeart}
          tone="accent"
          title="Milk until"
          mode="date"
          value={targetDay.field.value ? formatter.formatDate(targetDay.field.value) : 'Choose'}
          valueMs={getDayStartMs(targetDay.field.value ?? addDays(today, 1), 0)}
          onPick={pickedMs => targetDay.field.onChange(getLocalDayKey(pickedMs, 0))}
        />
      </ListGroup>
      <FieldError message={targetDay.fieldState.invalid ? `Choose a date after today, up to ${MAX_PLAN_YEARS} years ahead.` : null} />
      <VolumeInput
        label="Full daily intake"
        value={intake.field.value}
        maxMl={DAILY_VOLUME_RANGE.maxMl}
        isInvalid={intake.fieldState.invalid}
        onChange={intake.field.onChange}
      />
      <FieldError message={intake.fieldState.invalid ? getVolumeRangeMessage(DAILY_VOLUME_RANGE, formatter) : null} />
      <Text variant="bodySmall" color="textSecondary" align="center">
        All the breast milk your baby drinks in a day, including any nursing that bottles will replace.
      </Text>
      <Button label="Show estimate" onPress={handleSubmit(saveForm)} />
    </>
  )
}

export function WeaningPlanSheet({ onClose }: { onClose: () => void }): ReactNode {
  return <Sheet title="Your plan" onClose={onClose}><WeaningPlanFields onSaved={onClose} /></Sheet>
}
