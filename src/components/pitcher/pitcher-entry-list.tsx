import { router } from 'expo-router'
import Droplet from 'lucide-react-native/icons/droplet'
import Minus from 'lucide-react-native/icons/minus'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { computeDrawnMl } from '@/domain/pitcher/pitcher-draws'
import { compareByPumpedAt } from '@/domain/records/bag'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'

import type { Pitcher } from '@/domain/records/pitcher'
import type { ReactNode } from 'react'

export function PitcherEntryList({ pitcher }: { pitcher: Pitcher }): ReactNode {
  const { formatCount, formatDateTime, formatRelativeDate, formatTime, formatVolume } = useFormatter()
  const isCompact = useCompactLayout()
  const entries = [...pitcher.entries].sort(compareByPumpedAt).reverse()
  const drawnMl = computeDrawnMl(pitcher)

  return (
    <Section title={`${formatCount(entries.length, 'pump')} in this pitcher`}>
      <ListGroup>
        {drawnMl > 0 && (
          <ListRow
            icon={Minus}
            title="Fed or bagged"
            trailing={<Text weight="semibold" color="textSecondary">{`−${formatVolume(drawnMl)}`}</Text>}
          />
        )}
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            icon={Droplet}
            tone="fridge"
            title={isCompact ? formatRelativeDate(entry.pumpedAt) : formatDateTime(entry.pumpedAt)}
            subtitle={isCompact ? formatTime(entry.pumpedAt) : undefined}
            trailing={<Text weight="semibold">{formatVolume(entry.volumeMl)}</Text>}
            onPress={() => router.navigate({ pathname: '/session', params: { sessionId: entry.sessionId } })}
          />
        ))}
      </ListGroup>
    </Section>
  )
}
