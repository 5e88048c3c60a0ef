import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'

import { DraftButton } from '@/components/pump/draft-button'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useLog } from '@/hooks/use-log'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'

import type { ReactNode } from 'react'

export function HomeActions(): ReactNode {
  const draft = useLog(log => log.sessionDraft)
  const { startPump, addPastPump } = usePumpLauncher()

  if (draft) {
    return <DraftButton draft={draft} />
  }
  return (
    <Row gap="sm">
      <Button size="large" grow={1} icon={Play} isIconFilled label="Start Pump" onPress={startPump} />
      <Button size="large" variant="secondary" icon={Plus} label="Add" onPress={addPastPump} />
    </Row>
  )
}
