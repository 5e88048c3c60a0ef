import { DateTimeRow } from '@/components/ui/date-time-row'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import type { ReactNode } from 'react'

interface EventTimeRowProps {
  title: string
  /** Null means the time of saving. */
  valueMs: number | null
  onPick: (valueMs: number) => void
}

/** The time of a move or a feed: "Now" until the user picks one. */
export function EventTimeRow({ valueMs, ...rowProps }: EventTimeRowProps): ReactNode {
  const { formatDateTime } = useFormatter()
  const nowMs = useNowMs()
  const value = valueMs === null ? 'Now' : formatDateTime(valueMs)
  return <DateTimeRow {...rowProps} mode="datetime" value={value} valueMs={valueMs ?? nowMs} />
}
