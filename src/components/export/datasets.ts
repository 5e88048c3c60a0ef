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
      { title: 'Time', timestampColumnName: 'Start', flex: 10 },
      { title: 'Left', flex: 4.5, isNumeric: true },
      { title: 'Right', flex: 4.5, isNumeric: true },
      { title: 'Total', flex: 4.5, isNumeric: true },
      { title: 'Tags', flex: 7, isTruncated: true },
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
      { title: 'Time', timestampColumnName: 'Time', flex: 10 },
      { title: 'Amount', flex: 6, isNumeric: true },
      { title: 'Source', flex: 6 },
      { title: 'Tags', flex: 6.5, isTruncated: true },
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
      { title: 'Pumped', timestampColumnName: 'Pumped', flex: 9 },
      { title: 'Volume', flex: 6, isNumeric: true },
      { title: 'Location', flex: 7.5 },
      { title: 'State', flex: 7.5 },
    ],
    otherColumnsText: 'Remaining milk, expiry and labels',
  },
}

export const DATASET_OPTIONS = Object.values(DATASETS)
