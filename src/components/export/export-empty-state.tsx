import { router } from 'expo-router'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'

import { DATASETS } from './datasets'

import type { Dataset, ExportRequest } from '@/domain/csv/csv-request'
import type { ReactNode } from 'react'

export function ExportEmptyState({ request: { dataset, range } }: { request: ExportRequest }): ReactNode {
  const { singularNoun, container, tone } = DATASETS[dataset]
  return (
    <EmptyState
      container={container}
      tone={tone}
      title={range ? `No ${dataset} on these dates` : `No ${dataset} to export yet`}
      message={range ? 'Try a wider range.' : `Once you add a ${singularNoun}, you can share it here as a spreadsheet.`}
    />
  )
}

/** Widens an empty range or, if there are no records at all, opens the form that adds one. */
export function ExportEmptyAction({ request, onSelectAll }: { request: ExportRequest, onSelectAll: () => void }): ReactNode {
  const { addPastPump } = usePumpLauncher()
  const formOpeners: Record<Dataset, () => void> = {
    pumps: addPastPump,
    feeds: () => router.navigate('/feed'),
    bags: () => router.navigate('/bag'),
  }
  return request.range
    ? <Button size="large" label="Show all dates" onPress={onSelectAll} />
    : <Button size="large" label={`Add a ${DATASETS[request.dataset].singularNoun}`} onPress={formOpeners[request.dataset]} />
}
