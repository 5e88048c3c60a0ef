import Info from 'lucide-react-native/icons/info'

import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field-error'
import { OptionTiles } from '@/components/ui/option-tiles'
import { Section } from '@/components/ui/section'
import { findTransferError } from '@/domain/pump/edit-session'
import { getFormTotalMl } from '@/domain/pump/session-form'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { BagDestination } from './bag-destination'
import { DestinationSummary } from './destination-summary'
import { DESTINATIONS } from './destinations'
import { PitcherDestination } from './pitcher-destination'
import { getSessionErrorMessage } from './session-messages'

import type { SessionFormProps } from './session-form-props'
import type { SessionMilk } from '@/domain/pump/session-milk'
import type { ReactNode } from 'react'

interface DestinationFieldsProps extends SessionFormProps {
  /** The records that already hold this session's milk. */
  milk: SessionMilk
}

const TOUCHED_MILK_MESSAGE = 'This milk has since been moved, fed or changed, so new amounts here won’t change your stash or feeds. '
  + 'An earlier time still shortens its expiry.'

export function DestinationFields({ form, milk, onChange }: DestinationFieldsProps): ReactNode {
  const { formatVolume } = useFormatter()
  const nowMs = useNowMs()
  const totalMl = getFormTotalMl(form) ?? 0

  if (milk.kind === 'touched') {
    return <Banner icon={Info} message={TOUCHED_MILK_MESSAGE} />
  }
  return (
    <>
      <Section title="Where does it go?">
        <OptionTiles
          label="Destination"
          options={Object.values(DESTINATIONS)}
          value={form.destination}
          onChange={destination => onChange({ destination })}
        />
      </Section>
      {form.destination === 'bag' && (
        <BagDestination form={form} totalMl={totalMl} isLocationFixed={milk.kind === 'bag'} onChange={onChange} />
      )}
      {form.destination === 'pitcher' && (
        <PitcherDestination form={form} totalMl={totalMl} storedEntry={milk.kind === 'pitcher' ? milk.entry : null} />
      )}
      {form.destination === 'fresh' && (
        <Card>
          <DestinationSummary
            container="bottle"
            tone="accent"
            volumeMl={totalMl}
            title={totalMl > 0 ? `Also logs a feed of ${formatVolume(totalMl)}` : 'Also logs a feed'}
            detail="Your stash stays as it is"
          />
        </Card>
      )}
      {form.destination === 'discard' && <Banner icon={Info} message="Counts in your pumping totals, but not in your stash." />}
      <FieldError message={getSessionErrorMessage(findTransferError(milk, form.destination, nowMs))} />
    </>
  )
}
