import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import Target from 'lucide-react-native/icons/target'

import { Button } from '@/components/ui/button'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Stepper } from '@/components/ui/stepper'
import { isTimerPaused } from '@/domain/pump/timer'
import { MAX_GOAL_MIN } from '@/domain/records/session'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import { AmountFields } from './amount-fields'
import { DiscardDraftButton } from './discard-draft-button'
import { SIDE_OPTIONS } from './sides'
import { TimerDial } from './timer-dial'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

const GOAL_STEP_MIN = 5

function TimerControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const { haptics } = useServices()
  const { pumpActions } = useStores()

  function handleStop(): void {
    pumpActions.stopTimer()
    haptics.playImpact()
  }

  return (
    <Row gap="sm">
      <Button
        size="large"
        variant="secondary"
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={pumpActions.togglePause}
      />
      <Button size="large" grow={1} icon={Square} isIconFilled label="Stop" onPress={handleStop} />
    </Row>
  )
}

export function PumpTimer({ draft }: { draft: SessionDraft }): ReactNode {
  const { pumpActions } = useStores()
  const isCompact = useCompactLayout()
  const isPaused = isTimerPaused(draft)
  const goalStepper = (
    <Stepper
      label="goal"
      value={draft.goalMin ?? 0}
      valueText={draft.goalMin === null ? 'None' : `${draft.goalMin} min`}
      min={0}
      max={MAX_GOAL_MIN}
      step={GOAL_STEP_MIN}
      onChange={goalMin => pumpActions.updateDraft({ goalMin: goalMin === 0 ? null : goalMin })}
    />
  )

  return (
    <Screen
      title={isPaused ? 'Paused' : 'Pumping'}
      navigation="minimize"
      actions={<DiscardDraftButton />}
      footer={<TimerControls isPaused={isPaused} />}
    >
      <SegmentedControl label="Side" options={SIDE_OPTIONS} value={draft.side} onChange={side => pumpActions.updateDraft({ side })} />
      <TimerDial draft={draft} />
      <ListGroup>
        <ListRow icon={isCompact ? undefined : Target} tone="accent" title="Goal" trailing={goalStepper} />
      </ListGroup>
      <AmountFields form={draft} onChange={pumpActions.updateDraft} />
    </Screen>
  )
}
