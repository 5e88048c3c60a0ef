import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'

import { Card } from '@/components/ui/card'
import { DataTable } from '@/components/ui/data-table'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import { DATASETS } from './datasets'
import { FileHeading } from './file-heading'

import type { ExportPreview } from '@/domain/csv/csv-export'
import type { ReactNode } from 'react'

export function ExportPreviewCard({ preview }: { preview: ExportPreview }): ReactNode {
  const formatter = useFormatter()
  const { fileName, rowCount, coveredRange, columnNames } = preview
  const { singularNoun, previewColumns, otherColumnsText } = DATASETS[preview.dataset]
  const extentText = rowCount > preview.rows.length ? `The last ${preview.rows.length} rows. ` : ''

  function abbreviateTimestamp(timestamp: string): string {
    const [day = '', time] = timestamp.split(' ')
    return `${formatter.formatDate(day)}, ${time}`
  }

  const rows = preview.rows.map(({ id, cells }) => ({
    id,
    cells: previewColumns.map(({ title, timestampColumnName }) => {
      const cell = cells[columnNames.indexOf(timestampColumnName ?? title)] ?? ''
      return timestampColumnName ? abbreviateTimestamp(cell) : cell
    }),
  }))

  return (
    <Card>
      <FileHeading
        icon={FileSpreadsheet}
        tone="fridge"
        title={fileName}
        subtitle={`${formatter.formatCount(rowCount, singularNoun)} · ${formatter.formatDayRange(coveredRange)}`}
      />
      <DataTable label="Preview of the file" columns={previewColumns} rows={rows} />
      <Text variant="caption" color="textSecondary">{`${extentText}${otherColumnsText} are in the file too.`}</Text>
    </Card>
  )
}
