import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { DataTable } from '@/components/ui/data-table'
import { Metric } from '@/components/ui/metric'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { hasSideVolume } from '@/domain/history/session-sides'
import { getSessionDay } from '@/domain/log/queries'
import { getSessionTotalMl } from '@/domain/records/session'
import { useFormatter } from '@/hooks/use-formatter'

import type { TableColumn } from '@/components/ui/data-table'
import type { ImportPreview } from '@/domain/import/import-preview'
import type { Session } from '@/domain/records/session'
import type { DayRange } from '@/domain/time'
import type { ReactNode } from 'react'

const SAMPLE_ROW_COUNT = 3

const COLUMNS: TableColumn[] = [
  { title: 'Time', flex: 7 },
  { title: 'Left', flex: 2, isNumeric: true },
  { title: 'Right', flex: 2, isNumeric: true },
  { title: 'Total', flex: 2, isNumeric: true },
]

const styles = StyleSheet.create({
  headline: { gap: 2 },
})

/** Shows the count, dates and total of the new pumps, and the latest few as they were read. */
export function PumpSummary({ preview, range }: { preview: ImportPreview, range: DayRange }): ReactNode {
  const formatter = useFormatter()
  const { formatCount, formatDate, formatNumber, formatTime, formatVolumeValue, unit } = formatter
  const { sessions, dayTags, totalMl } = preview
  const captions = [
    sessions.length > SAMPLE_ROW_COUNT && `The last ${SAMPLE_ROW_COUNT} pumps.`,
    dayTags.length > 0 && `Tags are added to ${formatCount(dayTags.length, 'day')}.`,
    'Your stash stays as it is.',
  ]

  function formatCells(session: Session): string[] {
    return [
      `${formatDate(getSessionDay(session, 0))}, ${formatTime(session.startedAt, session.utcOffsetMinutes)}`,
      hasSideVolume(session, 'left') ? formatVolumeValue(session.leftMl) : '',
      hasSideVolume(session, 'right') ? formatVolumeValue(session.rightMl) : '',
      formatVolumeValue(getSessionTotalMl(session)),
    ]
  }

  return (
    <Card>
      <View accessible style={styles.headline}>
        <Text variant="bodySmall" color="textSecondary">{formatter.formatDayRange(range)}</Text>
        <Row isWrapping justify="space-between">
          <Metric variant="title" value={formatNumber(sessions.length)} unit={sessions.length === 1 ? 'pump' : 'pumps'} />
          <Metric variant="title" value={formatVolumeValue(totalMl)} unit={unit} />
        </Row>
      </View>
      <DataTable
        label="The latest pumps to import"
        columns={COLUMNS}
        rows={sessions.slice(-SAMPLE_ROW_COUNT).map(session => ({ id: session.id, cells: formatCells(session) }))}
      />
      <Text variant="caption" color="textSecondary">{captions.filter(Boolean).join(' ')}</Text>
    </Card>
  )
}
