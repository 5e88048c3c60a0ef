import Clock from 'lucide-react-native/icons/clock'

import { RetryBanner } from '@/components/sharing/retry-banner'
import { Banner } from '@/components/ui/banner'
import { formatSnapshotTime, isSnapshotStale } from '@/domain/sharing/snapshot'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import type { Snapshot } from '@/domain/sharing/snapshot'
import type { PartnerRefresh } from '@/hooks/use-partner-refresh'
import type { ReactNode } from 'react'

const STALE_MESSAGE = 'Out of date. Some milk may be used or expired.'

export function SnapshotBanners({ snapshot, refresh }: { snapshot: Snapshot, refresh: PartnerRefresh }): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const { error, isRefreshing, refreshSnapshot } = refresh
  const consequence = `Showing ${formatSnapshotTime(snapshot, nowMs, formatter)}.`

  return (
    <>
      {error && <RetryBanner error={error} consequence={consequence} isRetrying={isRefreshing} onRetry={refreshSnapshot} />}
      {isSnapshotStale(snapshot, nowMs) && (
        <Banner icon={Clock} tone="warning" message={error ? STALE_MESSAGE : `${STALE_MESSAGE} Ask your partner to open Milkwell.`} />
      )}
    </>
  )
}
