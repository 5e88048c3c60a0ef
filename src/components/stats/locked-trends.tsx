import ChartLine from 'lucide-react-native/icons/chart-line'
import Lock from 'lucide-react-native/icons/lock'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import Tags from 'lucide-react-native/icons/tags'
import { StyleSheet, View } from 'react-native'

import { TAG_COLOR } from '@/components/tags/tag-appearance'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/layout'

import { SupplyPlot } from './supply-plot'

import type { ReactNode } from 'react'

const ILLUSTRATION_SIZE = { width: 240, height: 96 }
const ILLUSTRATION_LINE = 'M0 76C30 72 44 44 76 42S118 50 146 36 200 24 240 18'
const ILLUSTRATION_LAYOUT = {
  linePath: ILLUSTRATION_LINE,
  areaPath: `${ILLUSTRATION_LINE}V96H0Z`,
  dotsPath: 'M14 66h.1M34 70h.1M52 40h.1M74 50h.1M94 34h.1M116 53h.1M136 30h.1M158 39h.1M178 18h.1M200 31h.1M220 12h.1',
  volumeTicks: [{ y: 0 }, { y: 48 }, { y: 96 }],
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  illustration: { ...ILLUSTRATION_SIZE, marginBottom: spacing.sm },
})

export function LockedTrends(): ReactNode {
  return (
    <>
      <Card style={styles.card}>
        <View aria-hidden style={styles.illustration}>
          <SupplyPlot {...ILLUSTRATION_SIZE} layout={ILLUSTRATION_LAYOUT} marker={{ x: 240, averageY: 18 }} />
        </View>
        <Badge icon={Lock} tone="accent" label="Premium" />
        <Text role="heading" variant="heading" align="center">See your supply over time</Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          Trends use every pump you’ve logged, back to the very first.
        </Text>
      </Card>
      <ListGroup>
        <ListRow icon={ChartLine} tone="accent" title="7-day average" subtitle="From one month to all time" />
        <ListRow icon={SunMoon} tone="fridge" title="Time of day" subtitle="Your average pump, night to evening" />
        <ListRow icon={Tags} tone={TAG_COLOR} title="Tagged days" subtitle="Each tag beside your other days" />
      </ListGroup>
    </>
  )
}
