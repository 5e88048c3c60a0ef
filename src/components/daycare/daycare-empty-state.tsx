import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useAddBag } from '@/hooks/use-add-bag'
import { useFormatter } from '@/hooks/use-formatter'
import { useStashSummary } from '@/hooks/use-stash-summary'

import { PackedBanner } from './packed-banner'

import type { ReactNode } from 'react'

export function DaycareEmptyState(): ReactNode {
  const { formatVolume } = useFormatter()
  const { pitcherMl } = useStashSummary()
  const addBag = useAddBag()
  const message = pitcherMl > 0
    ? `Your pitcher holds ${formatVolume(pitcherMl)}. Portion it into bags first.`
    : 'Once your stash has bags to spare, the oldest are picked for you here.'

  return (
    <>
      <PackedBanner />
      <EmptyState container="bag" title="No bags to pack" message={message}>
        {pitcherMl > 0
          ? <Button label="Portion into bags" onPress={() => router.navigate('/portion')} />
          : <Button icon={Plus} label="Add Bag" onPress={addBag} />}
      </EmptyState>
    </>
  )
}
