import { router } from 'expo-router'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'

import { DATASETS } from './datasets'

import type { Dataset, ExportRequest } from '@/domain/csv/csv-request'
import type { ReactNode } from 'react'

interface ExportEmptyStateProps {
  request: ExportRequest
  onSelectAllDates: () => void
}

export function ExportEmptyState({ request: { dataset, range }, onSelectAllDates }: ExportEmptyStateProps): ReactNode {
  const { addPastPump } = usePumpLauncher()
  const { singularNoun, container, tone } = DATASETS[dataset]
  const formOpeners: Record<Dataset, () => void> = {
    pumps: () => addPastPump(),
    feeds: () => router.navigate('/feed'),
    bags: () => router.navigate('/bag'),
  }

  if (range) {
    return (
      <EmptyState container={container} tone={tone} title={`No ${dataset} on these dates`} message="Choose other dates, or export them all.">
        <Button variant="secondary" label="Show all dates" onPress={onSelectAllDates} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      container={container}
      tone={tone}
      title={`No ${dataset} to export yet`}
      message={`Once you add a ${singularNoun}, you can share it here as a spreadsheet.`}
    >
      <Button label={`Add a ${singularNoun}`} onPress={formOpeners[dataset]} />
    </EmptyState>
  )
}
