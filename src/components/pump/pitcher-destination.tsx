import { router } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { findAddToPitcherError, getOpenPitcher } from '@/domain/pitcher/pitcher-entries'
import { getMilkPumpedAt } from '@/domain/pump/store-milk'
import { computeLocationLimit } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useExpiryText } from '@/hooks/use-expiry-text'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import { DestinationSummary } from './destination-summary'
import { SESSION_ERROR_MESSAGES } from './session-messages'

import type { PitcherEntry } from '@/domain/records/pitcher'
import type { SessionForm } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

interface PitcherDestinationProps {
  form: SessionForm
  totalMl: number
  /** The entry that an edited session already has in the pitcher. */
  storedEntry: PitcherEntry | null
}

export function PitcherDestination({ form, totalMl, storedEntry }: PitcherDestinationProps): ReactNode {
  const { formatVolume } = useFormatter()
  const nowMs = useNowMs()
  const pitcher = getOpenPitcher(useLog(log => log.pitcher))
  const pumpedAt = getMilkPumpedAt(form.startedAt, nowMs)
  const otherEntries = pitcher?.entries.filter(entry => entry !== storedEntry) ?? []
  const expiryText = useExpiryText(computeLocationLimit(Math.min(pumpedAt, ...otherEntries.map(entry => entry.pumpedAt)), 'fridge'))
  const error = storedEntry ? null : findAddToPitcherError(pitcher, pumpedAt, nowMs)

  if (error) {
    const action = error === 'pitcher_expired' ? { label: 'Open', onPress: () => router.navigate('/pitcher') } : undefined
    return <Banner icon={TriangleAlert} tone="warning" message={SESSION_ERROR_MESSAGES[error]} action={action} />
  }
  const volumeMl = (pitcher?.volumeMl ?? 0) - (storedEntry?.volumeMl ?? 0) + totalMl
  return (
    <Card>
      <DestinationSummary
        container="jar"
        tone="fridge"
        volumeMl={volumeMl}
        title={pitcher ? `The pitcher will hold ${formatVolume(volumeMl)}` : 'Starts a new pitcher'}
        detail={expiryText}
      />
    </Card>
  )
}
