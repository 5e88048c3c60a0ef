import Info from 'lucide-react-native/icons/info'

import { Badge } from '@/components/ui/badge'
import { Banner } from '@/components/ui/banner'
import { createTileState } from '@/domain/shortcuts/widget-snapshot'
import { useWidgetInput } from '@/hooks/use-widget-input'

import { InstructionSteps } from './instruction-steps'
import { PLATFORM_GUIDES } from './platform-guides'
import { PreviewCard } from './preview-card'
import { TilePreview } from './tile-preview'

import type { ShortcutCapabilities } from '@/services/shortcuts'
import type { ReactNode } from 'react'

export function QuickStartGuide({ capabilities }: { capabilities: ShortcutCapabilities }): ReactNode {
  const { timerStatus, isEntitled } = useWidgetInput()
  const guide = PLATFORM_GUIDES[capabilities.platform]
  // A Control Center button has no state.
  const tile = createTileState(capabilities.platform === 'android' ? timerStatus : 'idle')

  return (
    <>
      <PreviewCard
        title={guide.quickStartTitle}
        badge={!isEntitled && <Badge tone="success" label="Free" />}
        description={guide.quickStartDescription}
      >
        <TilePreview {...tile} />
      </PreviewCard>
      {capabilities.hasQuickStart
        ? <InstructionSteps steps={guide.quickStartSteps} />
        : <Banner icon={Info} tone="warning" message="This button needs iOS 18 or later. Update your iPhone to add it." />}
    </>
  )
}
