import { router } from 'expo-router'
import Users from 'lucide-react-native/icons/users'

import { PremiumBadge } from '@/components/premium/premium-badge'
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
  const needsPremium = !useEntitlement('sharing') && status.code === null
  return (
    <ListRow
      icon={Users}
      tone="accent"
      title="Partner sharing"
      value={needsPremium ? undefined : describeState(status)}
      trailing={needsPremium ? <PremiumBadge /> : undefined}
      onPress={() => router.navigate('/sharing')}
    />
  )
}
