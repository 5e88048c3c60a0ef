import Users from 'lucide-react-native/icons/users'

import { ListGroup } from '@/components/ui/list-group'
import { SwitchRow } from '@/components/ui/switch-row'
import { formatSnapshotAge } from '@/domain/sharing/snapshot'
import { useNowMs } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useSharingStatus, useStartSharing } from '@/hooks/use-sharing'

import type { SharingStatus } from '@/hooks/use-sharing'
import type { ReactNode } from 'react'

function describeStatus(status: SharingStatus, nowMs: number): string {
  if (status.code === null) {
    return status.revokedCodes.length > 0 ? 'Stopping…' : 'Off · nothing is shared'
  }
  if (status.isUnauthorized) {
    return 'Not updating'
  }
  if (status.uploadedSnapshot && !status.pendingSnapshot) {
    return `Up to date · ${formatSnapshotAge(status.uploadedSnapshot, nowMs)}`
  }
  if (status.isSending) {
    return 'Updating…'
  }
  return status.error ? 'Waiting to retry' : 'Updating shortly'
}

export function SharingSwitch({ onSwitchOff }: { onSwitchOff: () => void }): ReactNode {
  const nowMs = useNowMs()
  const status = useSharingStatus()
  const startSharing = useStartSharing()
  const isCompact = useCompactLayout()
  const isOn = status.code !== null

  return (
    <ListGroup>
      <SwitchRow
        icon={isCompact ? undefined : Users}
        tone="accent"
        title="Share with a partner"
        subtitle={describeStatus(status, nowMs)}
        isOn={isOn}
        onChange={isOn ? onSwitchOff : startSharing}
      />
    </ListGroup>
  )
}
