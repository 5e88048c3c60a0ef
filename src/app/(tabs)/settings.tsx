import Constants from 'expo-constants'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import Eye from 'lucide-react-native/icons/eye'
import FileInput from 'lucide-react-native/icons/file-input'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ShieldCheck from 'lucide-react-native/icons/shield-check'

import { BackupRow } from '@/components/backup/backup-row'
import { AppLockRow } from '@/components/lock/app-lock-row'
import { PremiumCard } from '@/components/premium/premium-card'
import { ExpiryAlertsRow } from '@/components/reminders/expiry-alerts-row'
import { RemindersRow } from '@/components/reminders/reminders-row'
import { DeleteAllDataRow } from '@/components/settings/delete-all-data-row'
import { DisclaimerRow } from '@/components/settings/disclaimer-row'
import { DarkModeRow, DayStartRow, TimerLimitRow, UnitRow } from '@/components/settings/preference-rows'
import { SharingRow } from '@/components/sharing/sharing-row'
import { DailyNeedRow } from '@/components/stash/daily-need-row'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'

import type { ReactNode } from 'react'

export default function SettingsRoute(): ReactNode {
  return (
    <Screen isTab title="Settings">
      <PremiumCard />
      <ListGroup>
        <UnitRow />
        <DailyNeedRow />
        <DarkModeRow />
        <RemindersRow />
      </ListGroup>
      <Section title="Your data">
        <ListGroup>
          <ListRow icon={FileSpreadsheet} tone="fridge" title="Export CSV" onPress={() => router.navigate('/export')} />
          <ListRow icon={FileInput} tone="accent" title="Import pumps" onPress={() => router.navigate('/import')} />
          <BackupRow />
          <SharingRow />
          <AppLockRow />
        </ListGroup>
      </Section>
      <Section title="Pumping and stash">
        <ListGroup>
          <TimerLimitRow />
          <DayStartRow />
          <ExpiryAlertsRow />
          <ListRow icon={LayoutGrid} title="Widget and quick start" onPress={() => router.navigate('/shortcuts')} />
          <ListRow icon={Eye} title="View a partner" onPress={() => router.navigate('/partner')} />
        </ListGroup>
      </Section>
      <Section title="About">
        <ListGroup>
          <ListRow icon={BookOpen} title="Storage guide" onPress={() => router.navigate('/storage-guide')} />
          <ListRow icon={ShieldCheck} title="What leaves your phone" onPress={() => router.navigate('/privacy')} />
          <DisclaimerRow />
        </ListGroup>
      </Section>
      <ListGroup><DeleteAllDataRow /></ListGroup>
      <Text variant="caption" color="textSecondary" align="center">{`Milkwell ${Constants.expoConfig?.version ?? ''}`}</Text>
    </Screen>
  )
}
