import type { TableColumn } from '@/components/ui/data-table'
import type { Container } from '@/components/ui/milk-shapes'
import type { Option } from '@/components/ui/segmented-control'
import type { Dataset } from '@/domain/csv/csv-request'
import type { Tone } from '@/theme/colors'

interface PreviewColumn extends TableColumn {
  /** The CSV column whose timestamp this column abbreviates. Any other column shows the CSV column named `title`. */
  timestampColumnName?: string
}

interface DatasetPresentation extends Option<Dataset> {
  singularNoun: string
  container: Container
  tone: Tone
  previewColumns: PreviewColumn[]
  /** Names the columns that the preview leaves out. */
  otherColumnsText: string
}

export const DATASETS: Record<Dataset, DatasetPresentation> = {
  pumps: {
    value: 'pumps',
    label: 'Pumps',
    singularNoun: 'pump',
    container: 'bottle',
    tone: 'accent',
    previewColumns: [
      { title: 'Time', timestampColumnName: 'Start', flex: 36 },
      { title: 'Left', flex: 14, isNumeric: true },
      { title: 'Right', flex: 14, isNumeric: true },
      { title: 'Total', flex: 14, isNumeric: true },
      { title: 'Tags', flex: 22, isTruncated: true },
    ],
    otherColumnsText: 'Duration, destination and notes',
  },
  feeds: {
    value: 'feeds',
    label: 'Feeds',
    singularNoun: 'feed',
    container: 'bottle',
    tone: 'fridge',
    previewColumns: [
      { title: 'Time', timestampColumnName: 'Time', flex: 35 },
      { title: 'Amount', flex: 21, isNumeric: true },
      { title: 'Source', flex: 21 },
      { title: 'Tags', flex: 23, isTruncated: true },
    ],
    otherColumnsText: 'The day and the number of bags used',
  },
  bags: {
    value: 'bags',
    label: 'Bags',
    singularNoun: 'bag',
    container: 'bag',
    tone: 'freezer',
    previewColumns: [
      { title: 'Pumped', timestampColumnName: 'Pumped', flex: 34 },
      { title: 'Volume', flex: 19, isNumeric: true },
      { title: 'Location', flex: 22 },
      { title: 'State', flex: 25 },
    ],
    otherColumnsText: 'Remaining milk, expiry and labels',
  },
}

export const DATASET_OPTIONS = Object.values(DATASETS)
