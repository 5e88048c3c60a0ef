import EyeOff from 'lucide-react-native/icons/eye-off'

import { PremiumBadge } from '@/components/premium/premium-badge'
import { Banner } from '@/components/ui/banner'
import { createWidgetSnapshot } from '@/domain/shortcuts/widget-snapshot'
import { useNowMs } from '@/hooks/use-clock'
import { useWidgetInput } from '@/hooks/use-widget-input'

import { InstructionSteps } from './instruction-steps'
import { PLATFORM_GUIDES } from './platform-guides'
import { PreviewCard } from './preview-card'
import { WidgetPreview } from './widget-preview'

import type { ShortcutCapabilities } from '@/services/shortcuts'
import type { ReactNode } from 'react'

export function WidgetGuide({ capabilities }: { capabilities: ShortcutCapabilities }): ReactNode {
  const input = useWidgetInput()
  const nowMs = useNowMs()
  const { isEntitled, areAmountsHidden } = input

  return (
    <>
      <PreviewCard
        title="Home screen widget"
        badge={!isEntitled && <PremiumBadge />}
        description="See today’s total and your last pump, and start the next one with a tap."
      >
        <WidgetPreview
          label={isEntitled ? 'Preview' : 'With Premium'}
          snapshot={createWidgetSnapshot({ ...input, isEntitled: true }, nowMs)}
        />
        {!isEntitled && <WidgetPreview label="Free version" snapshot={createWidgetSnapshot(input, nowMs)} />}
      </PreviewCard>
      {areAmountsHidden && <Banner icon={EyeOff} message="App lock is on, so the widget hides your amounts." />}
      <InstructionSteps steps={PLATFORM_GUIDES[capabilities.platform].widgetSteps} />
    </>
  )
}
