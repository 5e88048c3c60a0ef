import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import Droplets from 'lucide-react-native/icons/droplets'
import EyeOff from 'lucide-react-native/icons/eye-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'

import { DarkModeRow, UnitRow } from '@/components/settings/preference-rows'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { useDevice } from '@/hooks/use-device'
import { useStores } from '@/hooks/use-stores'

import type { Href } from 'expo-router'
import type { ReactNode } from 'react'

interface PartnerSettingsSheetProps {
  onChangeCode?: () => void
  onClose: () => void
}

/** A parent gets only the rows for the code, since Settings has the others. */
export function PartnerSettingsSheet({ onChangeCode, onClose }: PartnerSettingsSheetProps): ReactNode {
  const { deviceStore, partnerStore } = useStores()
  const isPartnerRole = useDevice().role === 'partner'
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)

  function openScreen(href: Href): void {
    onClose()
    router.navigate(href)
  }

  function switchToParentRole(): void {
    onClose()
    if (deviceStore.updateDocument({ role: 'parent' }).ok) {
      router.replace('/')
    }
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        icon={EyeOff}
        tone="danger"
        title="Remove this code?"
        message="Your partner’s totals are erased from this phone. You’ll need their code to see them again."
        confirmLabel="Remove code"
        onConfirm={partnerStore.forgetPartner}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title="Settings" onClose={onClose}>
      <ListGroup>
        {isPartnerRole && <UnitRow />}
        {isPartnerRole && <DarkModeRow />}
        {onChangeCode && <ListRow icon={KeyRound} title="Change code" onPress={onChangeCode} />}
        {onChangeCode && <ListRow icon={EyeOff} title="Remove code" onPress={() => setIsConfirmingRemoval(true)} />}
      </ListGroup>
      {isPartnerRole && (
        <ListGroup>
          <ListRow icon={BookOpen} title="Storage guide" onPress={() => openScreen('/storage-guide')} />
          <ListRow icon={ShieldCheck} title="What leaves your phone" onPress={() => openScreen('/privacy')} />
          <ListRow icon={Droplets} tone="accent" title="I pump" subtitle="Start my own log" onPress={switchToParentRole} />
        </ListGroup>
      )}
    </Sheet>
  )
}
