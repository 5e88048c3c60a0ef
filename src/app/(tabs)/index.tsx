import { BackupBanners } from '@/components/backup/backup-banners'
import { FeedShortcut } from '@/components/feeds/feed-shortcut'
import { HomeActions } from '@/components/home/home-actions'
import { LastPumpCard } from '@/components/home/last-pump-card'
import { TodayCard } from '@/components/home/today-card'
import { PitcherShortcut } from '@/components/pitcher/pitcher-shortcut'
import { NextReminderCard } from '@/components/reminders/next-reminder-card'
import { SharingBanner } from '@/components/sharing/sharing-banner'
import { MilkLeftCard } from '@/components/stash/milk-left-card'
import { StashShortcut } from '@/components/stash/stash-shortcut'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { useToday } from '@/hooks/use-clock'
import { useEntitlement } from '@/hooks/use-device'
import { useDraftRecovery } from '@/hooks/use-draft-recovery'
import { useFormatter } from '@/hooks/use-formatter'
import { useServices } from '@/hooks/use-services'

import type { ReactNode } from 'react'

export default function HomeRoute(): ReactNode {
  const services = useServices()
  const { formatLongDate } = useFormatter()
  const today = useToday()
  const isAdFree = useEntitlement('no_ads')
  useDraftRecovery()

  return (
    <Screen isTab title="Today" overline={formatLongDate(today)} footer={<HomeActions />}>
      <BackupBanners />
      <SharingBanner />
      {/* Any lower position is next to Start Pump on some screen height. */}
      {!isAdFree && <services.AdBanner />}
      <TodayCard />
      <Row align="stretch">
        <MilkLeftCard />
        <LastPumpCard />
      </Row>
      <NextReminderCard />
      <Row align="stretch">
        <StashShortcut />
        <FeedShortcut />
        <PitcherShortcut />
      </Row>
    </Screen>
  )
}
