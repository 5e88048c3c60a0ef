import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { computeTrends } from '@/domain/stats/trends'
import { startJob } from '@/stores/run-in-slices'

import { useHistorySource } from './use-history-source'

import type { Trends } from '@/domain/stats/trends'

interface TrendsState {
  /** The latest result, which stays while the next one is computed. Undefined before the first. */
  trends?: Trends | null
  /** Set while a computation is slow enough for a progress bar. */
  progress?: number
}

/** Computes the trends in slices, and only while the screen is visible. */
export function useTrends(maxDayCount: number): TrendsState {
  const { sessions, dayTags, dayStartHour, today } = useHistorySource()
  const isFocused = useIsFocused()
  const [state, setState] = useState<TrendsState>({})

  useEffect(() => {
    if (!isFocused) {
      return undefined
    }
    return startJob(computeTrends({ sessions, dayTags, dayStartHour, today }, maxDayCount), {
      onProgress: progress => setState(({ trends }) => ({ trends, progress })),
      onResult: trends => setState({ trends }),
    })
  }, [isFocused, maxDayCount, sessions, dayTags, dayStartHour, today])

  return state
}
