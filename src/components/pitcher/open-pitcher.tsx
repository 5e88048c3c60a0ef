import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { isExpired } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'
import { useStores } from '@/hooks/use-stores'

import { NewPitcherSheet } from './new-pitcher-sheet'
import { PitcherCard } from './pitcher-card'
import { PitcherEntryList } from './pitcher-entry-list'

import type { Pitcher } from '@/domain/records/pitcher'
import type { ReactNode } from 'react'

const EXPIRED_MESSAGE = 'This milk is past the 4-day fridge limit. Discard it to start a new pitcher.'

export function OpenPitcher({ pitcher }: { pitcher: Pitcher }): ReactNode {
  const { pitcherActions, toastStore } = useStores()
  const { addPastPump } = usePumpLauncher()
  const isCompact = useCompactLayout()
  const hasExpired = isExpired(pitcher, useNowMs())
  const volumeText = useFormatter().formatVolume(pitcher.volumeMl)
  const [openSheet, setOpenSheet] = useState<'discard' | 'new' | null>(null)

  function closeSheet(): void {
    setOpenSheet(null)
  }

  function handleDiscard(): void {
    closeSheet()
    if (pitcherActions.discardPitcher().ok) {
      toastStore.showUndoToast(`${volumeText} discarded`)
    }
  }

  const footer = hasExpired
    ? <Button size="large" variant="danger" icon={Trash} label="Discard milk" onPress={handleDiscard} />
    : (
        <Row gap="sm">
          <Button size="large" variant="secondary" grow={1} label="Feed" onPress={() => router.navigate('/feed?source=pitcher')} />
          <Button size="large" grow={4} label="Portion into bags" onPress={() => router.navigate('/portion')} />
        </Row>
      )

  return (
    <Screen
      title="Pitcher"
      navigation="back"
      actions={!hasExpired && <IconButton icon={Trash} label="Discard milk" onPress={() => setOpenSheet('discard')} />}
      footer={footer}
    >
      {hasExpired && <Banner icon={TriangleAlert} tone="danger" message={EXPIRED_MESSAGE} />}
      <PitcherCard pitcher={pitcher} />
      {!hasExpired && (
        <Row gap="sm" align="stretch">
          <Button
            size="small"
            variant="secondary"
            grow={1}
            icon={Plus}
            label="Add milk"
            onPress={() => addPastPump({ destination: 'pitcher' })}
          />
          <Button
            size="small"
            variant="secondary"
            grow={1}
            icon={isCompact ? undefined : RefreshCw}
            label="Start new pitcher"
            onPress={() => setOpenSheet('new')}
          />
        </Row>
      )}
      <PitcherEntryList pitcher={pitcher} />
      {openSheet === 'new' && <NewPitcherSheet volumeMl={pitcher.volumeMl} onDiscard={handleDiscard} onClose={closeSheet} />}
      {openSheet === 'discard' && (
        <ConfirmSheet
          icon={Trash}
          tone="danger"
          title="Discard this milk?"
          message="It leaves your stash. The pumps stay in your log."
          confirmLabel={`Discard ${volumeText}`}
          onConfirm={handleDiscard}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )
}
