import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'

import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { isTimerPaused } from '@/domain/pump/timer'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import { AmountFields } from './amount-fields'
import { DiscardDraftButton } from './discard-draft-button'
import { SIDE_OPTIONS } from './sides'
import { TimerDial } from './timer-dial'
import { TimerOptions } from './timer-options'
import { useTimerStatus } from './use-timer-status'

import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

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
  const { title } = useTimerStatus(draft)

  return (
    <Screen
      title={title}
      navigation="minimize"
      actions={<DiscardDraftButton />}
      footer={<TimerControls isPaused={isTimerPaused(draft)} />}
    >
      <SegmentedControl label="Side" options={SIDE_OPTIONS} value={draft.side} onChange={side => pumpActions.updateDraft({ side })} />
      <TimerDial draft={draft} />
      <TimerOptions draft={draft} />
      <AmountFields form={draft} onChange={pumpActions.updateDraft} />
    </Screen>
  )
}
