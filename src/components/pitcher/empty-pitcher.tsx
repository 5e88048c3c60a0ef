import Plus from 'lucide-react-native/icons/plus'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { usePumpLauncher } from '@/hooks/use-pump-launcher'

import type { ReactNode } from 'react'

export function EmptyPitcher(): ReactNode {
  const { addPastPump } = usePumpLauncher()
  const footer = <Button size="large" icon={Plus} label="Add milk" onPress={() => addPastPump({ destination: 'pitcher' })} />
  return (
    <Screen title="Pitcher" navigation="back" footer={footer}>
      <EmptyState
        container="jar"
        tone="fridge"
        title="Your pitcher is empty"
        message="Collect the day’s pumps in one fridge jar, then portion it into bags."
      />
    </Screen>
  )
}
