import { Banner } from '@/components/ui/banner'
import { usePermissionState } from '@/hooks/use-permission-state'
import { useStores } from '@/hooks/use-stores'

import type { PermissionName } from '@/domain/notifications/permission-state'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface PermissionBannerProps {
  permission: PermissionName
  icon: LucideIcon
  message: string
}

/** States the effect of a missing permission, and offers the system's prompt or its settings. */
export function PermissionBanner({ permission, icon, message }: PermissionBannerProps): ReactNode {
  const { reminderStore } = useStores()
  const label = usePermissionState()?.[permission] === 'requestable' ? 'Allow' : 'Open settings'
  const action = { label, onPress: () => void reminderStore.obtainPermission(permission) }
  return <Banner icon={icon} tone="warning" message={message} action={action} />
}
