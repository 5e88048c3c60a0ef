import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { usePartnerRefresh } from '@/hooks/use-partner-refresh'
import { useTheme } from '@/hooks/use-theme'

import { PartnerScreen } from './partner-screen'
import { SnapshotBanners } from './snapshot-banners'
import { SnapshotCards } from './snapshot-cards'

import type { Snapshot } from '@/domain/sharing/snapshot'
import type { ReactNode } from 'react'

interface SnapshotViewProps {
  code: string
  /** Null once sharing has stopped. */
  snapshot: Snapshot | null
  onChangeCode: () => void
}

export function SnapshotView({ code, snapshot, onChangeCode }: SnapshotViewProps): ReactNode {
  const { colors } = useTheme()
  const refresh = usePartnerRefresh(code)
  // Only a pull shows the spinner; the refresh of each minute would move the content.
  const [isPulled, setIsPulled] = useState(false)

  async function handlePull(): Promise<void> {
    setIsPulled(true)
    await refresh.refreshSnapshot()
    setIsPulled(false)
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isPulled}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={handlePull}
    />
  )

  return (
    <PartnerScreen refreshControl={refreshControl} onChangeCode={onChangeCode}>
      {snapshot && <SnapshotBanners snapshot={snapshot} refresh={refresh} />}
      {snapshot && <SnapshotCards snapshot={snapshot} />}
      {!snapshot && (
        <EmptyState
          container="bottle"
          title="Sharing has stopped"
          message="Your partner switched sharing off or changed their code. Ask them for a new one."
        >
          <Button label="Enter a new code" onPress={onChangeCode} />
        </EmptyState>
      )}
    </PartnerScreen>
  )
}
