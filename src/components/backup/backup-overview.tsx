import Archive from 'lucide-react-native/icons/archive'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Metric } from '@/components/ui/metric'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { getAutomaticBackupName } from '@/domain/backup/automatic-backups'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import { BackupActions } from './backup-actions'
import { DataLossBanner } from './data-loss-banner'

import type { ListRowProps } from '@/components/ui/list-row'
import type { AutomaticBackup } from '@/domain/backup/automatic-backups'
import type { ReactNode } from 'react'

const AUTOMATIC_BACKUP_ROWS: Record<AutomaticBackup['kind'], Pick<ListRowProps, 'title' | 'icon'>> = {
  'daily': { title: 'Daily backup', icon: CalendarClock },
  'before-restore': { title: 'Before a restore', icon: RotateCcw },
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
  footnote: { paddingHorizontal: spacing.xs },
})

function LastBackupCard(): ReactNode {
  const { formatRelativeDate } = useFormatter()
  const { lastBackupAt } = useStore(useStores().backupStore)
  return (
    <Card>
      <Row>
        <View style={styles.labels}>
          <Text variant="bodySmall" weight="medium" color="textSecondary">Last backup file made</Text>
          <Metric value={lastBackupAt === null ? 'None yet' : formatRelativeDate(lastBackupAt)} />
        </View>
        <IconTile icon={Archive} tone="freezer" size="large" />
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        Your log is only on this phone. One file holds every pump, feed, bag, tag and setting. Keep a copy elsewhere.
      </Text>
    </Card>
  )
}

export function BackupOverview(): ReactNode {
  const { automaticBackupStore, restoreStore } = useStores().backupStore
  const { formatCount, formatDateTime } = useFormatter()
  const backups = useStore(automaticBackupStore, state => state.backups)

  return (
    <Screen title="Backup and restore" navigation="back" footer={<BackupActions />}>
      <DataLossBanner />
      <LastBackupCard />
      <Section title="Restore">
        <ListGroup>
          <ListRow
            icon={FolderOpen}
            tone="accent"
            title="Choose a backup file"
            subtitle="You’ll review it first"
            onPress={() => void restoreStore.pickBackupFile()}
          />
          {backups.map(backup => (
            <ListRow
              key={getAutomaticBackupName(backup)}
              {...AUTOMATIC_BACKUP_ROWS[backup.kind]}
              subtitle={`${formatDateTime(backup.createdAt)} · ${formatCount(backup.recordCount, 'record')}`}
              onPress={() => void restoreStore.openAutomaticBackup(backup)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          Milkwell also backs up by itself, each day you use it and before each restore. Those copies stay on this phone.
        </Text>
      </Section>
    </Screen>
  )
}
