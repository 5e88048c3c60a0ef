import { EmptyPitcher } from '@/components/pitcher/empty-pitcher'
import { OpenPitcher } from '@/components/pitcher/open-pitcher'
import { getOpenPitcher } from '@/domain/pitcher/pitcher-entries'
import { useLog } from '@/hooks/use-log'

import type { ReactNode } from 'react'

export default function PitcherRoute(): ReactNode {
  const pitcher = getOpenPitcher(useLog(log => log.pitcher))
  return pitcher ? <OpenPitcher pitcher={pitcher} /> : <EmptyPitcher />
}
