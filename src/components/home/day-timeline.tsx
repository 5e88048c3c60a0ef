import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { StackedSideBar } from '@/components/pump/stacked-side-bar'
import { Text } from '@/components/ui/text'
import { getDayFraction, layOutSlots } from '@/domain/pump/day-timeline'
import { getSessionTotalMl } from '@/domain/records/session'
import { getUtcOffsetMinutes } from '@/domain/time'
import { useFormatter } from '@/hooks/use-formatter'
import { useRemainingReminderTimes } from '@/hooks/use-reminder-times'
import { createThemedStyles, useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { Formatter } from '@/domain/format/formatter'
import type { Session } from '@/domain/records/session'
import type { ReactNode } from 'react'

interface DayTimelineProps {
  sessions: readonly Session[]
  dayStartHour: number
}

const MAX_BAR_HEIGHT = 48
const MAX_SLOT_WIDTH = 0.055
const AXIS_LABELS = [
  { hourOffset: 0, flex: 1, align: undefined },
  { hourOffset: 6, flex: 1.2, align: 'center' },
  { hourOffset: 12, flex: 2, align: 'center' },
  { hourOffset: 18, flex: 1.2, align: 'center' },
  { hourOffset: 24, flex: 1, align: 'right' },
] as const

const useStyles = createThemedStyles(colors => ({
  plot: { minHeight: MAX_BAR_HEIGHT + 6, justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.border },
  slot: { position: 'absolute', bottom: 3, alignItems: 'center', paddingHorizontal: 1.5 },
  axis: { flexDirection: 'row', paddingTop: spacing.xs },
}))

function describeTimeline(sessions: readonly Session[], reminderTimes: readonly number[], formatter: Formatter): string {
  const pumps = sessions.map(session =>
    `${formatter.formatVolume(getSessionTotalMl(session))} at ${formatter.formatTime(session.startedAt, session.utcOffsetMinutes)}`)
  const reminders = reminderTimes.map(dueAt => `reminder at ${formatter.formatTime(dueAt)}`)
  return `Today’s timeline: ${[...pumps, ...reminders].join(', ') || 'empty'}`
}

function ReminderMarker(): ReactNode {
  const { colors } = useTheme()
  return (
    <Svg width={12} height={12}>
      <Circle cx={6} cy={6} r={5} fill="none" stroke={colors.textSecondary} strokeWidth={1.2} strokeDasharray="2 1.93" />
    </Svg>
  )
}

export function DayTimeline({ sessions, dayStartHour }: DayTimelineProps): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()
  const reminderTimes = useRemainingReminderTimes()
  const pointsPerMl = MAX_BAR_HEIGHT / Math.max(1, ...sessions.map(getSessionTotalMl))
  const markers = [
    ...sessions.map(session => ({
      key: session.id,
      center: getDayFraction(session.startedAt, session.utcOffsetMinutes, dayStartHour),
      content: <StackedSideBar volumes={session} pointsPerMl={pointsPerMl} />,
    })),
    ...reminderTimes.map(dueAt => ({
      key: String(dueAt),
      center: getDayFraction(dueAt, getUtcOffsetMinutes(dueAt), dayStartHour),
      content: <ReminderMarker />,
    })),
  ].sort((first, second) => first.center - second.center)
  const slotWidth = Math.min(MAX_SLOT_WIDTH, 1 / markers.length)
  const leftEdges = layOutSlots(markers.map(marker => marker.center), slotWidth)

  return (
    <View accessible role="img" aria-label={describeTimeline(sessions, reminderTimes, formatter)}>
      <View style={styles.plot}>
        {sessions.length === 0 && <Text variant="caption" color="textSecondary" align="center">Your pumps will show up here</Text>}
        {markers.map(({ key, content }, index) => (
          <View key={key} style={[styles.slot, { left: `${(leftEdges[index] ?? 0) * 100}%`, width: `${slotWidth * 100}%` }]}>
            {content}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_LABELS.map(({ hourOffset, flex, align }) => (
          <Text
            key={hourOffset}
            variant="caption"
            color="textSecondary"
            align={align}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={{ flex }}
          >
            {formatter.formatHour((dayStartHour + hourOffset) % 24)}
          </Text>
        ))}
      </View>
    </View>
  )
}
