import { router } from 'expo-router'
import CalendarHeart from 'lucide-react-native/icons/calendar-heart'

import { FridgeFirstRow } from '@/components/feeds/fridge-first-row'
import { PremiumBadge } from '@/components/premium/premium-badge'
import { describeDailyNeedSource } from '@/components/stash/daily-need-messages'
import { DailyNeedRow } from '@/components/stash/daily-need-row'
import { ListGroup } from '@/components/ui/list-group'
import { ListNote } from '@/components/ui/list-note'
import { ListRow } from '@/components/ui/list-row'
import { hasDrawOrderChoice } from '@/domain/forecast/simulate-feeding'
import { useNowMs } from '@/hooks/use-clock'
import { useEntitlement } from '@/hooks/use-device'
import { useForecastSource } from '@/hooks/use-forecast-source'
import { useFormatter } from '@/hooks/use-formatter'
import { useStashSummary } from '@/hooks/use-stash-summary'

import type { ReactNode } from 'react'

/** The settings that the forecast depends on, and the link to the weaning estimate. */
export function ForecastOptions(): ReactNode {
  const formatter = useFormatter()
  const source = useForecastSource()
  const nowMs = useNowMs()
  const { dailyNeed } = useStashSummary()
  const isWeaningUnlocked = useEntitlement('weaning')

  return (
    <>
      {dailyNeed && (
        <ListGroup>
          <DailyNeedRow showsSource={false} />
          <ListNote>{describeDailyNeedSource(dailyNeed, source.settings.isDailyNeedFixed, formatter)}</ListNote>
          {hasDrawOrderChoice(source, nowMs) && <FridgeFirstRow />}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={CalendarHeart}
          tone="accent"
          title="When can I stop?"
          titleAccessory={!isWeaningUnlocked && <PremiumBadge />}
          onPress={() => router.navigate('/weaning')}
        />
      </ListGroup>
    </>
  )
}
