import Settings from 'lucide-react-native/icons/settings'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { DraftButton } from '@/components/pump/draft-button'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { useDevice } from '@/hooks/use-device'
import { useLog } from '@/hooks/use-log'

import { PartnerSettingsSheet } from './partner-settings-sheet'

import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

interface PartnerScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  footer?: ReactNode
  /** Omit it where no code is in use. */
  onChangeCode?: () => void
  children: ReactNode
}

/** The frame of Partner View: the whole app in the partner role, and a screen above Settings for a parent. */
export function PartnerScreen({ footer, refreshControl, onChangeCode, children }: PartnerScreenProps): ReactNode {
  const isPartnerRole = useDevice().role === 'partner'
  const draft = useLog(log => log.sessionDraft)
  const [areSettingsOpen, setAreSettingsOpen] = useState(false)
  const hasSettings = isPartnerRole || onChangeCode !== undefined
  // The start link works in the partner role, which has no Home to reopen the session from.
  const draftButton = isPartnerRole && draft && <DraftButton draft={draft} />

  function openSettings(): void {
    Keyboard.dismiss()
    setAreSettingsOpen(true)
  }

  return (
    <Screen
      title="Partner view"
      navigation={isPartnerRole ? undefined : 'back'}
      actions={hasSettings && <IconButton icon={Settings} label="Partner settings" onPress={openSettings} />}
      refreshControl={refreshControl}
      footer={(draftButton || footer) && (
        <>
          {draftButton}
          {footer}
        </>
      )}
    >
      {children}
      {areSettingsOpen && <PartnerSettingsSheet onChangeCode={onChangeCode} onClose={() => setAreSettingsOpen(false)} />}
    </Screen>
  )
}
