import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'

import { AddTileButton, AddWidgetButton } from '@/components/shortcuts/add-shortcut-buttons'
import { PLATFORM_GUIDES } from '@/components/shortcuts/platform-guides'
import { QuickStartGuide } from '@/components/shortcuts/quick-start-guide'
import { WidgetGuide } from '@/components/shortcuts/widget-guide'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useEntitlement } from '@/hooks/use-device'
import { useServices } from '@/hooks/use-services'

import type { Option } from '@/components/ui/segmented-control'
import type { ReactNode } from 'react'

type ShortcutKind = 'widget' | 'quick_start'

export default function ShortcutsRoute(): ReactNode {
  const capabilities = useServices().shortcuts.getCapabilities()
  const hasWidget = useEntitlement('widget')
  const isCompact = useCompactLayout()
  const [kind, setKind] = useState<ShortcutKind>('widget')
  const options: Option<ShortcutKind>[] = [
    { value: 'widget', label: 'Widget' },
    { value: 'quick_start', label: PLATFORM_GUIDES[capabilities.platform].panelName },
  ]

  function renderFooter(): ReactNode {
    if (kind === 'quick_start') {
      return capabilities.canRequestTile && <AddTileButton />
    }
    if (!hasWidget) {
      return <Button size="large" icon={Sparkles} label="Unlock the widget" onPress={() => openUpgradePrompt('widget')} />
    }
    return capabilities.canRequestWidget && <AddWidgetButton />
  }

  return (
    <Screen
      title={isCompact ? 'Quick start' : 'Widget and quick start'}
      navigation="back"
      toolbar={<SegmentedControl label="Shortcut" options={options} value={kind} onChange={setKind} />}
      footer={renderFooter()}
    >
      {kind === 'widget' ? <WidgetGuide capabilities={capabilities} /> : <QuickStartGuide capabilities={capabilities} />}
    </Screen>
  )
}
