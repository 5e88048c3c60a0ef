import Bug from 'lucide-react-native/icons/bug'

import { ListGroup } from '@/components/ui/list-group'
import { ListNote } from '@/components/ui/list-note'
import { Section } from '@/components/ui/section'
import { SwitchRow } from '@/components/ui/switch-row'
import { useDevice } from '@/hooks/use-device'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function CrashReportsSection(): ReactNode {
  const { deviceStore } = useStores()
  const device = useDevice()
  return (
    <Section title="If something breaks">
      <ListGroup>
        <SwitchRow
          icon={Bug}
          tone="freezer"
          title="Send crash reports"
          isOn={device.areCrashReportsEnabled}
          onChange={areCrashReportsEnabled => deviceStore.updateDocument({ areCrashReportsEnabled })}
        />
        <ListNote>
          Reports go to Sentry, an error-reporting service. They hold where the app failed, its version, your phone’s
          details and a random ID. Never amounts, notes or share codes.
        </ListNote>
      </ListGroup>
    </Section>
  )
}
