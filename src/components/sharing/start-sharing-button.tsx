import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Users from 'lucide-react-native/icons/users'

import { Button } from '@/components/ui/button'
import { useEntitlement } from '@/hooks/use-device'
import { useStartSharing } from '@/hooks/use-sharing'

import type { ReactNode } from 'react'

export function StartSharingButton({ isUnauthorized }: { isUnauthorized: boolean }): ReactNode {
  const startSharing = useStartSharing()
  const isEntitled = useEntitlement('sharing')

  if (!isEntitled) {
    return <Button size="large" icon={Sparkles} label="Unlock with Premium" onPress={startSharing} />
  }
  return isUnauthorized
    ? <Button size="large" icon={RefreshCw} label="Re-enable sharing" onPress={startSharing} />
    : <Button size="large" icon={Users} label="Start sharing" onPress={startSharing} />
}
