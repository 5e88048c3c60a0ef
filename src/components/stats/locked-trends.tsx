import ChartLine from 'lucide-react-native/icons/chart-line'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import Tags from 'lucide-react-native/icons/tags'

import { TAG_COLOR } from '@/components/tags/tag-appearance'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'

import { ChartIntroCard } from './chart-intro-card'

import type { ReactNode } from 'react'

const ILLUSTRATION = {
  linePath: 'M0 76C30 72 44 44 76 42S118 50 146 36 200 24 240 18',
  dotsPath: 'M14 66h.1M34 70h.1M52 40h.1M74 50h.1M94 34h.1M116 53h.1M136 30h.1M158 39h.1M178 18h.1M200 31h.1M220 12h.1',
  marker: { x: 240, lineY: 18 },
}

export function LockedTrends(): ReactNode {
  return (
    <>
      <ChartIntroCard
        isLocked
        illustration={ILLUSTRATION}
        title="See your supply over time"
        message="Trends use every pump you’ve logged, back to the very first."
      />
      <ListGroup>
        <ListRow icon={ChartLine} tone="accent" title="7-day average" subtitle="From one month to all time" />
        <ListRow icon={SunMoon} tone="fridge" title="Time of day" subtitle="Your average pump, night to evening" />
        <ListRow icon={Tags} tone={TAG_COLOR} title="Tagged days" subtitle="Each tag beside your other days" />
      </ListGroup>
    </>
  )
}
