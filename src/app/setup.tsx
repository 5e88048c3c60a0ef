import { useLocalSearchParams } from 'expo-router'
import Bug from 'lucide-react-native/icons/bug'
import Ruler from 'lucide-react-native/icons/ruler'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useState } from 'react'

import { DISCLAIMER } from '@/components/settings/disclaimer'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { UnitControl } from '@/components/ui/unit-control'
import { useDevice } from '@/hooks/use-device'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export default function SetupRoute(): ReactNode {
  const role = useLocalSearchParams().role === 'partner' ? 'partner' : 'parent'
  const { settingsActions } = useStores()
  const { locale } = useFormatter()
  const device = useDevice()
  const [unit, setUnit] = useState(locale.defaultUnit)
  const [areCrashReportsEnabled, setAreCrashReportsEnabled] = useState(device.areCrashReportsEnabled)

  function handleAcknowledge(): void {
    settingsActions.completeFirstRun({ role, unit, areCrashReportsEnabled })
  }

  return (
    <Screen
      title="Before you start"
      navigation="back"
      footer={<Button size="large" label="I understand" onPress={handleAcknowledge} />}
    >
      <ListGroup>
        <ListRow icon={Ruler} tone="accent" title="Units" trailing={<UnitControl unit={unit} onChange={setUnit} />} />
      </ListGroup>
      <Card>
        <Row>
          <IconTile icon={Stethoscope} tone="warning" />
          <Text role="heading" weight="medium">Not medical advice</Text>
        </Row>
        <Text color="textSecondary">{DISCLAIMER}</Text>
      </Card>
      <Section title="Your privacy">
        <ListGroup>
          <ListRow
            icon={Smartphone}
            tone="fridge"
            title="Your log stays on this phone"
            subtitle={`There is no account and no cloud copy.${role === 'parent' ? ' You can save a backup in Settings.' : ''}`}
          />
          <SwitchRow
            icon={Bug}
            tone="freezer"
            title="Send crash reports"
            subtitle="The error and your phone’s details. Never amounts or notes."
            isOn={areCrashReportsEnabled}
            onChange={setAreCrashReportsEnabled}
          />
        </ListGroup>
      </Section>
    </Screen>
  )
}
