import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'

import { HistoryList } from '@/components/history/history-list'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'

import type { Option } from '@/components/ui/segmented-control'
import type { HistoryKind } from '@/domain/history/history'
import type { ReactNode } from 'react'

const KIND_OPTIONS: Option<HistoryKind>[] = [{ value: 'pump', label: 'Pumps' }, { value: 'feed', label: 'Feeds' }]

export default function HistoryRoute(): ReactNode {
  const { addPastPump } = usePumpLauncher()
  const [kind, setKind] = useState<HistoryKind>('pump')
  const addRecord = kind === 'pump' ? addPastPump : () => router.navigate('/feed')

  return (
    <Screen
      isTab
      hasList
      title="History"
      actions={(
        <>
          <IconButton icon={Share} label="Export" onPress={() => router.navigate(`/export?dataset=${kind}s`)} />
          <IconButton icon={Plus} label={`Add ${kind}`} onPress={addRecord} />
        </>
      )}
      toolbar={<SegmentedControl label="Show" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
    >
      <HistoryList
        key={kind}
        kind={kind}
        emptyState={(
          <EmptyState container="bottle" title={`No ${kind}s yet`} message={`Every ${kind} you log shows up here, with each day’s total.`}>
            <Button icon={Plus} label={`Log a ${kind}`} onPress={addRecord} />
            {kind === 'pump' && (
              <Button variant="text" label="Import from another app" onPress={() => router.navigate('/import')} />
            )}
          </EmptyState>
        )}
      />
    </Screen>
  )
}
