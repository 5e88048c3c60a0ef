import { router } from 'expo-router'

import { ListRow } from '@/components/ui/list-row'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'

import { CountdownBadge } from './countdown-badge'

import type { Pitcher } from '@/domain/records/pitcher'
import type { ReactNode } from 'react'

export function PitcherRow({ pitcher }: { pitcher: Pitcher }): ReactNode {
  const { formatInlineDateTime, formatVolume } = useFormatter()
  const isCompact = useCompactLayout()
  const countdown = <CountdownBadge expiresAt={pitcher.expiresAt} />

  return (
    <ListRow
      leading={<MilkDrawing container="jar" tone="fridge" volumeMl={pitcher.volumeMl} height={46} />}
      title={`${formatVolume(pitcher.volumeMl)} · Pitcher`}
      titleAccessory={isCompact && countdown}
      subtitle={`Started ${formatInlineDateTime(pitcher.startedAt)}`}
      trailing={!isCompact && countdown}
      onPress={() => router.navigate('/pitcher')}
    />
  )
}
