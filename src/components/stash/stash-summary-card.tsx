import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Metric } from '@/components/ui/metric'
import { Row } from '@/components/ui/row'
import { Touchable } from '@/components/ui/touchable'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { useStashSummary } from '@/hooks/use-stash-summary'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout'

import { DailyNeedSheet } from './daily-need-sheet'
import { StashBar } from './stash-bar'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  compactCard: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  daysLeft: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
})

export function StashSummaryCard(): ReactNode {
  const { unit, formatNumber, formatVolumeValue } = useFormatter()
  const { totalMl, volumeMlByLocation, daysLeft } = useStashSummary()
  const isCompact = useCompactLayout()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <Row justify="space-between" isWrapping>
        <Metric variant="title" value={formatVolumeValue(totalMl)} unit={unit} />
        {daysLeft === null && <Button variant="text" size="small" label="Set daily need" onPress={() => setIsSheetOpen(true)} />}
        {daysLeft !== null && (
          <Touchable
            aria-label={`${formatNumber(daysLeft, 1)} days of milk left`}
            onPress={() => router.navigate('/forecast')}
            style={styles.daysLeft}
          >
            <Metric variant="heading" value={formatNumber(daysLeft, 1)} unit="days" />
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          </Touchable>
        )}
      </Row>
      <StashBar volumeMlByLocation={volumeMlByLocation} hasLegend={!isCompact} />
      {isSheetOpen && <DailyNeedSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  )
}
