import { useController, useForm } from 'react-hook-form'

import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Sheet } from '@/components/ui/sheet'
import { SwitchRow } from '@/components/ui/switch-row'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { DAILY_VOLUME_RANGE } from '@/domain/records/settings'
import { validateDailyNeedForm } from '@/domain/stash/daily-need'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { DaysLeftExplanation } from './days-left-explanation'

import type { DailyNeedForm } from '@/domain/stash/daily-need'
import type { ReactNode } from 'react'

function DailyNeedFields({ onSaved }: { onSaved: () => void }): ReactNode {
  const { settingsActions } = useStores()
  const formatter = useFormatter()
  const submitForm = useSubmit()
  const { dailyNeedMl, isDailyNeedFixed } = useLog(log => log.settings)
  const { control, handleSubmit } = useForm<DailyNeedForm>({
    defaultValues: { amount: dailyNeedMl ?? 0, isFixed: isDailyNeedFixed },
  })
  const amount = useController({ control, name: 'amount', rules: { validate: (_, form) => validateDailyNeedForm(form).ok } })
  const isFixed = useController({ control, name: 'isFixed' })

  function saveForm(form: DailyNeedForm): void {
    const changes = validateDailyNeedForm(form)
    submitForm(() => changes.ok ? settingsActions.updateSettings(changes.value) : changes, 'Daily need saved', onSaved)
  }

  return (
    <>
      <VolumeInput
        label="Amount"
        caption="My number, per day"
        value={amount.field.value}
        maxMl={DAILY_VOLUME_RANGE.maxMl}
        isInvalid={amount.fieldState.invalid}
        onChange={amount.field.onChange}
      />
      <FieldError message={amount.fieldState.invalid ? getVolumeRangeMessage(DAILY_VOLUME_RANGE, formatter) : null} />
      <ListGroup>
        <SwitchRow
          title="Always use my number"
          subtitle="If your baby also nurses"
          isOn={isFixed.field.value}
          onChange={isFixed.field.onChange}
        />
      </ListGroup>
      <Button label="Save" onPress={handleSubmit(saveForm)} />
    </>
  )
}

export function DailyNeedSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Daily need" onClose={onClose}>
      <DaysLeftExplanation />
      <DailyNeedFields onSaved={onClose} />
    </Sheet>
  )
}
