import { closeScreen } from '@/hooks/navigation'

import { Button } from './button'
import { EmptyState } from './empty-state'
import { Screen } from './screen'

import type { ComponentProps, ReactNode } from 'react'

interface MissingRecordScreenProps extends Pick<ComponentProps<typeof EmptyState>, 'container' | 'title' | 'message'> {
  screenTitle: string
}

/** Replaces an edit screen whose route parameter matches no record in the log. */
export function MissingRecordScreen({ screenTitle, container, title, message }: MissingRecordScreenProps): ReactNode {
  return (
    <Screen title={screenTitle} navigation="close">
      <EmptyState container={container} title={title} message={message}>
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  )
}
