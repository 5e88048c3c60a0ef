import { useEffect, useState } from 'react'

import { createExportPreview } from '@/domain/csv/csv-export'
import { startJob } from '@/stores/run-in-slices'

import { useToday } from './use-clock'
import { useFormatter } from './use-formatter'
import { useLog } from './use-log'
import { useStores } from './use-stores'

import type { ExportPreview } from '@/domain/csv/csv-export'
import type { ExportRequest } from '@/domain/csv/csv-request'

type PreviewState
  = | { status: 'loading', progress: number | null }
    | { status: 'empty' }
    | { status: 'ready', preview: ExportPreview }

/** Previews `request`. The previous preview stays until the next is ready or slow enough to report progress. */
export function useExportPreview({ dataset, range, unit }: ExportRequest): PreviewState {
  const { clockStore } = useStores()
  const log = useLog(currentLog => currentLog)
  const today = useToday()
  const { decimalSeparator } = useFormatter().locale
  const [state, setState] = useState<PreviewState>({ status: 'loading', progress: null })
  const firstDay = range?.firstDay
  const lastDay = range?.lastDay

  useEffect(() => {
    // A long log takes too long to read again each minute, so the effect follows only the day.
    const { nowMs } = clockStore.getState()
    const request = { dataset, unit, range: firstDay && lastDay ? { firstDay, lastDay } : null }
    return startJob(createExportPreview(log, request, { nowMs, decimalSeparator }), {
      onProgress: progress => setState({ status: 'loading', progress }),
      onResult: preview => setState(preview ? { status: 'ready', preview } : { status: 'empty' }),
    })
  }, [log, dataset, firstDay, lastDay, unit, decimalSeparator, clockStore, today])

  return state
}
