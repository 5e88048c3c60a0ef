import Baby from 'lucide-react-native/icons/baby'
import { useState } from 'react'

import { ListRow } from '@/components/ui/list-row'
import { useFormatter } from '@/hooks/use-formatter'
import { useStashSummary } from '@/hooks/use-stash-summary'

import { DailyNeedSheet } from './daily-need-sheet'

import type { ReactNode } from 'react'

/** Turn `showsSource` off where a note below the row explains the source. */
export function DailyNeedRow({ showsSource = true }: { showsSource?: boolean }): ReactNode {
  const { formatVolume } = useFormatter()
  const { dailyNeed } = useStashSummary()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <ListRow
        icon={Baby}
        title="Daily need"
        subtitle={showsSource && dailyNeed?.source === 'feeds' ? 'From your feeds' : undefined}
        value={dailyNeed ? formatVolume(dailyNeed.volumeMl) : 'Not set'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DailyNeedSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
