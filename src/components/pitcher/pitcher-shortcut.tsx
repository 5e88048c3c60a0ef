import { router } from 'expo-router'

import { ShortcutCard } from '@/components/home/shortcut-card'
import { getOpenPitcher } from '@/domain/pitcher/pitcher-entries'
import { isExpired } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import type { ReactNode } from 'react'

export function PitcherShortcut(): ReactNode {
  const { formatVolume } = useFormatter()
  const nowMs = useNowMs()
  const pitcher = getOpenPitcher(useLog(log => log.pitcher))
  const hasExpired = pitcher !== null && isExpired(pitcher, nowMs)
  const volumeText = pitcher ? formatVolume(pitcher.volumeMl) : 'Empty'
  return (
    <ShortcutCard
      container="jar"
      tone={hasExpired ? 'danger' : 'fridge'}
      volumeMl={pitcher?.volumeMl ?? 0}
      title="Pitcher"
      caption={hasExpired ? 'Expired' : volumeText}
      onPress={() => router.navigate('/pitcher')}
    />
  )
}
