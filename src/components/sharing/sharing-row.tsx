import { router } from 'expo-router'
import Users from 'lucide-react-native/icons/users'

import { Badge } from '@/components/ui/badge'
import { ListRow } from '@/components/ui/list-row'
import { useEntitlement } from '@/hooks/use-device'
import { useSharingStatus } from '@/hooks/use-sharing'

import type { SharingState } from '@/domain/sharing/sharing-state'
import type { ReactNode } from 'react'

function describeState({ code, isUnauthorized, revokedCodes }: SharingState): string {
  if (code === null) {
    return revokedCodes.length > 0 ? 'Stopping…' : 'Off'
  }
  return isUnauthorized ? 'Not updating' : 'On'
}

export function SharingRow(): ReactNode {
  const status = useSharingStatus()
  const isLocked = !useEntitlement('sharing') && status.code === null
  return (
    <ListRow
      icon={Users}
      tone="accent"
      title="Partner sharing"
      value={isLocked ? undefined : describeState(status)}
      trailing={isLocked ? <Badge tone="accent" label="Premium" /> : undefined}
      onPress={() => router.navigate('/sharing')}
    />
  )
}
