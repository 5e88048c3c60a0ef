import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Timer from 'lucide-react-native/icons/timer'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { FileHeading } from '@/components/export/file-heading'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { DataTable } from '@/components/ui/data-table'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import type { TableColumn } from '@/components/ui/data-table'
import type { LogSummary, RestorePreview } from '@/domain/backup/restore-preview'
import type { ReactNode } from 'react'

const COLUMNS: TableColumn[] = [
  { title: 'Data', flex: 6 },
  { title: 'This phone', flex: 5, isNumeric: true },
  { title: 'Backup', flex: 5, isNumeric: true },
]

/** Shows what a backup holds beside what it replaces, and what else the user should know before confirming. */
export function RestoreComparison({ preview }: { preview: RestorePreview }): ReactNode {
  const { formatCount, formatDate, formatInlineDateTime, formatNumber, formatVolume } = useFormatter()
  const hasUnsavedPump = useLog(log => log.sessionDraft !== null)
  const { backup, backupSummary, currentSummary, removedRecordCount, isExpiryShortened } = preview

  const cellFormatters: Record<string, (summary: LogSummary) => string> = {
    'Pumps': summary => formatNumber(summary.sessionCount),
    'Latest pump': summary => summary.lastSessionAt === null ? 'None' : formatDate(summary.lastSessionAt),
    'Feeds': summary => formatNumber(summary.feedCount),
    'Bags in stash': summary => formatNumber(summary.stash.bagCount),
    'Milk in stash': summary => formatVolume(summary.stash.totalMl),
    'Tagged days': summary => formatNumber(summary.taggedDayCount),
  }
  const rows = Object.entries(cellFormatters)
    .map(([label, formatCell]) => ({ id: label, cells: [label, formatCell(currentSummary), formatCell(backupSummary)] }))

  return (
    <>
      {removedRecordCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`Restoring removes ${formatCount(removedRecordCount, 'record')} that this backup doesn’t have.`}
        />
      )}
      <Card>
        <FileHeading
          icon={ArchiveRestore}
          tone="freezer"
          title="Milkwell backup"
          subtitle={`Made ${formatInlineDateTime(backup.createdAt)}`}
        />
        <DataTable label="This phone and the backup" columns={COLUMNS} rows={rows} />
      </Card>
      {isExpiryShortened && (
        <Banner
          icon={CalendarClock}
          tone="warning"
          message="Some expiry dates in this backup are later than the storage limits allow, so they’ll be shortened. Check that your phone’s date is right."
        />
      )}
      {backupSummary.stash.totalMl > 0 && (
        <Banner icon={Snowflake} message="Check your stash afterwards: it won’t show what you’ve used or thawed since." />
      )}
      {hasUnsavedPump && <Banner icon={Timer} message="The pump you haven’t saved yet is kept." />}
      {currentSummary.recordCount > 0 && (
        <Banner icon={RotateCcw} message="Your current log and settings are backed up on this phone first, so you can go back." />
      )}
    </>
  )
}
