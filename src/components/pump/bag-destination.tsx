import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { LOCATION_OPTIONS, LOCATIONS } from '@/components/stash/locations'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FieldError } from '@/components/ui/field-error'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { resolveBagSplit } from '@/domain/pump/bag-split'
import { getMilkPumpedAt } from '@/domain/pump/store-milk'
import { computeLocationLimit } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useExpiryText } from '@/hooks/use-expiry-text'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { DestinationSummary } from './destination-summary'
import { SESSION_ERROR_MESSAGES } from './session-messages'
import { SplitSheet } from './split-sheet'

import type { SessionFormProps } from './session-form-props'
import type { Formatter } from '@/domain/format/formatter'
import type { ReactNode } from 'react'

interface BagDestinationProps extends SessionFormProps {
  totalMl: number
  /** The bags exist already; they change location in Stash, under the rules for a move. */
  isLocationFixed: boolean
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
})

function describeBags(volumesMl: readonly number[], { unit, formatCount, formatVolumeValue }: Formatter): string {
  if (volumesMl.length === 0) {
    return 'No bag yet'
  }
  const sizes = volumesMl.map(formatVolumeValue)
  const sizeText = new Set(sizes).size === 1 ? sizes[0] : sizes.join(' + ')
  return `${formatCount(sizes.length, 'bag')} of ${sizeText}\u00A0${unit}`
}

export function BagDestination({ form, totalMl, isLocationFixed, onChange }: BagDestinationProps): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const [isSplitting, setIsSplitting] = useState(false)
  const split = resolveBagSplit(totalMl, form.bagAmounts, formatter.unit)
  const volumesMl = split.ok && totalMl > 0 ? split.value : []
  const expiryText = useExpiryText(computeLocationLimit(getMilkPumpedAt(form.startedAt, nowMs), form.location))
  const location = LOCATIONS[form.location]

  return (
    <Card style={styles.card}>
      {!isLocationFixed && (
        <SegmentedControl
          label="Location"
          options={LOCATION_OPTIONS}
          value={form.location}
          onChange={nextLocation => onChange({ location: nextLocation })}
        />
      )}
      <DestinationSummary
        container="bag"
        tone={location.tone}
        volumeMl={volumesMl[0] ?? 0}
        title={describeBags(volumesMl, formatter) + (isLocationFixed ? ` · ${location.label}` : '')}
        detail={totalMl > 0 ? expiryText : 'Enter an amount to fill one'}
      >
        {totalMl > 0 && <Button variant="text" label="Split" onPress={() => setIsSplitting(true)} />}
      </DestinationSummary>
      <FieldError message={!split.ok && totalMl > 0 && !isSplitting ? SESSION_ERROR_MESSAGES.invalid_split : null} />
      {isSplitting && <SplitSheet form={form} totalMl={totalMl} onChange={onChange} onClose={() => setIsSplitting(false)} />}
    </Card>
  )
}
