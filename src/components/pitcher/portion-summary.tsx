import { DestinationSummary } from '@/components/pump/destination-summary'
import { LOCATION_OPTIONS, LOCATIONS } from '@/components/stash/locations'
import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { computeLocationLimit } from '@/domain/stash/expiry'
import { useExpiryText } from '@/hooks/use-expiry-text'
import { useFormatter } from '@/hooks/use-formatter'

import type { Formatter } from '@/domain/format/formatter'
import type { BagLocation } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface PortionSummaryProps {
  bagVolumesMl: readonly number[]
  pumpedAt: number
  location: BagLocation
  onLocationChange: (location: BagLocation) => void
}

/** "2 × 120 ml + 1 × 50 ml" */
function describeVolumes(volumesMl: readonly number[], { formatVolume }: Formatter): string {
  const sizes = volumesMl.map(formatVolume)
  return [...new Set(sizes)].map(size => `${sizes.filter(other => other === size).length}\u00A0×\u00A0${size}`).join(' + ')
}

export function PortionSummary({ bagVolumesMl, pumpedAt, location, onLocationChange }: PortionSummaryProps): ReactNode {
  const formatter = useFormatter()
  const expiryText = useExpiryText(computeLocationLimit(pumpedAt, location))
  return (
    <Card>
      <SegmentedControl label="Location" options={LOCATION_OPTIONS} value={location} onChange={onLocationChange} />
      <DestinationSummary
        container="bag"
        tone={LOCATIONS[location].tone}
        volumeMl={bagVolumesMl[0] ?? 0}
        title={describeVolumes(bagVolumesMl, formatter) || 'No bags yet'}
        detail={expiryText}
      />
    </Card>
  )
}
