import { useLocalSearchParams } from 'expo-router'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'

import { DATASET_OPTIONS } from '@/components/export/datasets'
import { ExportEmptyAction, ExportEmptyState } from '@/components/export/export-empty-state'
import { ExportPreviewCard } from '@/components/export/export-preview-card'
import { FileActions } from '@/components/export/file-actions'
import { JobStatus } from '@/components/export/job-status'
import { RangeFields } from '@/components/export/range-fields'
import { Banner } from '@/components/ui/banner'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { UnitControl } from '@/components/ui/unit-control'
import { createDefaultSelection, datasetSchema, resolveRange } from '@/domain/csv/csv-request'
import { useToday } from '@/hooks/use-clock'
import { useExportPreview } from '@/hooks/use-export-preview'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export default function ExportRoute(): ReactNode {
  const { exportStore } = useStores()
  const params = useLocalSearchParams<{ dataset?: string }>()
  const formatter = useFormatter()
  const today = useToday()
  const [dataset, setDataset] = useState(() => datasetSchema.catch('pumps').parse(params.dataset))
  const [selection, setSelection] = useState(() => createDefaultSelection(today))
  const [unit, setUnit] = useState(formatter.unit)
  const request = { dataset, unit, range: resolveRange(selection, today) }
  const previewState = useExportPreview(request)

  // The key discards the outcome of a file that was made with other options.
  const fileActions = (
    <FileActions
      key={JSON.stringify(request)}
      shareLabel="Share CSV"
      deliveryStore={exportStore.deliveryStore}
      onDeliver={method => exportStore.exportCsv(request, method)}
    />
  )
  const emptyAction = <ExportEmptyAction request={request} onSelectAll={() => setSelection({ ...selection, preset: 'all' })} />

  return (
    <Screen title="Export" navigation="back" footer={previewState.status === 'empty' ? emptyAction : fileActions}>
      <SegmentedControl label="Records" options={DATASET_OPTIONS} value={dataset} onChange={setDataset} />
      <RangeFields selection={selection} onChange={setSelection} />
      {previewState.status === 'loading' && <JobStatus label="Reading your log" progress={previewState.progress} />}
      {previewState.status === 'empty' && <ExportEmptyState request={request} />}
      {previewState.status === 'ready' && (
        <>
          <ExportPreviewCard preview={previewState.preview} />
          <ListGroup>
            <ListRow title="Amounts in" trailing={<UnitControl unit={unit} onChange={setUnit} />} />
          </ListGroup>
          <Banner icon={ShieldCheck} message="The file goes only where you send it." />
        </>
      )}
    </Screen>
  )
}
