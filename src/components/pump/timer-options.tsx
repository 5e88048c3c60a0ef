import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Stepper } from '@/components/ui/stepper'
import { SwitchIndicator } from '@/components/ui/switch-indicator'
import { Text } from '@/components/ui/text'
import { MAX_GOAL_MIN } from '@/domain/records/session'
import { useStores } from '@/hooks/use-stores'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

const GOAL_STEP_MIN = 5
const LABEL_PROPS = { variant: 'bodySmall', align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', gap: 2, padding: 6 },
  // The stepper needs more than half of a narrow screen.
  goalCard: { minWidth: 172 },
  switchCard: { alignItems: 'center' },
})

function GoalStepper({ goalMin }: Pick<SessionDraft, 'goalMin'>): ReactNode {
  const { pumpActions } = useStores()
  return (
    <Stepper
      label="goal"
      caption="Goal"
      value={goalMin ?? 0}
      valueText={goalMin === null ? 'None' : `${goalMin} min`}
      min={0}
      max={MAX_GOAL_MIN}
      step={GOAL_STEP_MIN}
      onChange={value => pumpActions.updateDraft({ goalMin: value === 0 ? null : value })}
    />
  )
}

function ProgramSummary(): ReactNode {
  return (
    <>
      <Text {...LABEL_PROPS} weight="semibold">Pump 20, 10, 10 min</Text>
      <Text {...LABEL_PROPS} color="textSecondary">Rest 10 in between</Text>
    </>
  )
}

/** The goal, and the switch for the power pump program that replaces it. */
export function TimerOptions({ draft }: { draft: SessionDraft }): ReactNode {
  const { pumpActions } = useStores()
  const { isEnabled } = draft.powerPump
  return (
    <Row align="stretch">
      <Card style={[styles.card, styles.goalCard]}>
        {isEnabled ? <ProgramSummary /> : <GoalStepper goalMin={draft.goalMin} />}
      </Card>
      <Card
        role="switch"
        aria-checked={isEnabled}
        accessibilityHint="An hour of three pumps with two rests"
        onPress={pumpActions.togglePowerPump}
        style={[styles.card, styles.switchCard]}
      >
        <Text {...LABEL_PROPS} color={isEnabled ? 'accent' : 'textSecondary'}>Power pump</Text>
        <SwitchIndicator isOn={isEnabled} />
      </Card>
    </Row>
  )
}
