import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { DateTimePrompt } from '@/components/ui/date-time-prompt'
import { FieldError } from '@/components/ui/field-error'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { SESSION_ERROR_MESSAGES } from './session-messages'
import { TimerClock } from './timer-clock'
import { TimerRing } from './timer-ring'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'
import type { LayoutChangeEvent } from 'react-native'

const MIN_DIAMETER = 168
const MAX_DIAMETER = 288
const SMALL_DIAMETER = 220

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  start: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.md },
})

/** The ring, the clock and the start time, sized to the height that the screen leaves. */
export function TimerDial({ draft }: { draft: SessionDraft }): ReactNode {
  const { pumpActions } = useStores()
  const { formatTime } = useFormatter()
  const [diameter, setDiameter] = useState(MAX_DIAMETER)
  const [isPickingStart, setIsPickingStart] = useState(false)
  const [isStartRefused, setIsStartRefused] = useState(false)
  const labelVariant = diameter < SMALL_DIAMETER ? 'caption' : 'bodySmall'

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.max(Math.min(layout.width, layout.height, MAX_DIAMETER), MIN_DIAMETER))
  }

  function handlePickStart(clockMs: number): void {
    const result = pumpActions.correctStart(clockMs)
    setIsStartRefused(!result.ok && result.error === 'start_in_future')
  }

  return (
    <>
      <View onLayout={handleLayout} style={styles.area}>
        <TimerRing draft={draft} diameter={diameter} />
        <Touchable accessibilityHint="Corrects the start time" onPress={() => setIsPickingStart(true)} style={styles.start}>
          <Text variant={labelVariant} color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {`Started ${formatTime(draft.startedAt)}`}
          </Text>
          <Icon icon={Pencil} size={11} color="textSecondary" />
        </Touchable>
        <TimerClock draft={draft} scale={diameter / MAX_DIAMETER} labelVariant={labelVariant} />
      </View>
      <FieldError message={isStartRefused ? SESSION_ERROR_MESSAGES.start_in_future : null} />
      {isPickingStart && (
        <DateTimePrompt
          title="Start time"
          mode="time"
          valueMs={draft.startedAt}
          onPick={handlePickStart}
          onClose={() => setIsPickingStart(false)}
        />
      )}
    </>
  )
}
