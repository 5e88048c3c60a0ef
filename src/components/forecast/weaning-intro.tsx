import CalendarHeart from 'lucide-react-native/icons/calendar-heart'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Snowflake from 'lucide-react-native/icons/snowflake'

import { ChartIntroCard } from '@/components/stats/chart-intro-card'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'

import type { ReactNode } from 'react'

const ILLUSTRATION = { linePath: 'M0 72L150 14L240 94', marker: { x: 150, lineY: 14 } }

export function WeaningIntro({ isLocked }: { isLocked: boolean }): ReactNode {
  return (
    <>
      <ChartIntroCard
        isLocked={isLocked}
        illustration={ILLUSTRATION}
        title="See when your stash could take over"
        message="Choose how long your baby should have your milk, and get an estimate of the earliest day pumping could end."
      />
      <ListGroup>
        <ListRow icon={CalendarHeart} tone="accent" title="Your date" subtitle="A birthday, or any day you like" />
        <ListRow icon={ChartLine} tone="fridge" title="Your recent supply" subtitle="Updated as you log" />
        <ListRow icon={Snowflake} tone="freezer" title="Your stash over time" subtitle="Expired milk never counts" />
      </ListGroup>
    </>
  )
}
