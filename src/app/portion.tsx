import { useLocalSearchParams } from 'expo-router'

import { PortionEditor } from '@/components/pitcher/portion-editor'
import { PORTION_ERROR_MESSAGES } from '@/components/pitcher/portion-messages'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { getOpenPitcher, getUsablePitcher } from '@/domain/pitcher/pitcher-entries'
import { closeScreen } from '@/hooks/navigation'
import { useNowMs } from '@/hooks/use-clock'
import { useFormLog } from '@/hooks/use-form-log'

import type { ReactNode } from 'react'

export default function PortionRoute(): ReactNode {
  const { intent } = useLocalSearchParams<{ intent?: string }>()
  const { log, closeForm } = useFormLog()
  const pitcher = getUsablePitcher(log.pitcher, useNowMs())

  if (pitcher) {
    return <PortionEditor pitcher={pitcher} bags={log.bags} emptiesPitcher={intent === 'empty'} onFinish={closeForm} />
  }
  const message = PORTION_ERROR_MESSAGES[getOpenPitcher(log.pitcher) ? 'pitcher_expired' : 'pitcher_empty']
  return (
    <Screen title="Portion into bags" navigation="close">
      <EmptyState container="jar" tone="fridge" title="Nothing to portion" message={message}>
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  )
}
