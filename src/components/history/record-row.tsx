import { View } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { formatUtcOffset } from '@/domain/format/utc-offset'
import { getUtcOffsetMinutes } from '@/domain/time'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { ListRowProps } from '@/components/ui/list-row'
import type { ReactNode } from 'react'

interface RecordRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'subtitle' | 'onPress'> {
  instantMs: number
  utcOffsetMinutes: number
  volumeMl: number
  sides?: readonly { label: string, volumeMl: number }[]
  note?: string
}

/** A pump or a feed, at the clock time of the zone in which it was logged. */
export function RecordRow(props: RecordRowProps): ReactNode {
  const { instantMs, utcOffsetMinutes, volumeMl, sides = [], note, icon, ...rowProps } = props
  const { formatTime, formatVolume, formatVolumeValue } = useFormatter()
  const isCompact = useCompactLayout()
  const time = formatTime(instantMs, utcOffsetMinutes)
  const zone = utcOffsetMinutes === getUtcOffsetMinutes(instantMs) ? null : formatUtcOffset(utcOffsetMinutes)
  const spokenSides = sides.map(side => `${side.label} ${formatVolumeValue(side.volumeMl)}`)

  return (
    <ListRow
      {...rowProps}
      aria-label={[time, zone, formatVolume(volumeMl), ...spokenSides, rowProps.subtitle, note].filter(Boolean).join(', ')}
      icon={isCompact ? undefined : icon}
      title={time}
      titleAccessory={zone !== null && <Badge label={zone} />}
      excerpt={note}
      trailing={(
        <View>
          <Text weight="semibold" align="right">{formatVolume(volumeMl)}</Text>
          {sides.length > 0 && (
            <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {sides.map(side => `${side.label.charAt(0)} ${formatVolumeValue(side.volumeMl)}`).join(' · ')}
            </Text>
          )}
        </View>
      )}
    />
  )
}
