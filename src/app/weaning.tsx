import { useState } from 'react'

import { WeaningIntro } from '@/components/forecast/weaning-intro'
import { WeaningPlanSheet } from '@/components/forecast/weaning-plan-sheet'
import { WeaningResult } from '@/components/forecast/weaning-result'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { isValidTargetDay } from '@/domain/forecast/weaning-plan'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useToday } from '@/hooks/use-clock'
import { useEntitlement } from '@/hooks/use-device'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import type { ReactNode } from 'react'

const TITLE = 'When can I stop?'

export default function WeaningRoute(): ReactNode {
  const { formatDate } = useFormatter()
  const isUnlocked = useEntitlement('weaning')
  const plan = useLog(log => log.settings.weaningPlan)
  const today = useToday()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isPlanCurrent = plan !== null && isValidTargetDay(plan.targetDay, today)

  function openSheet(): void {
    setIsSheetOpen(true)
  }

  if (!isUnlocked) {
    const unlockButton = <Button size="large" label="Unlock the estimate" onPress={() => openUpgradePrompt('weaning')} />
    return <Screen title={TITLE} navigation="back" footer={unlockButton}><WeaningIntro isLocked /></Screen>
  }
  return (
    <Screen title={TITLE} navigation="back" footer={!isPlanCurrent && <Button size="large" label="Choose a date" onPress={openSheet} />}>
      {!plan && <WeaningIntro isLocked={false} />}
      {plan && !isPlanCurrent && (
        <EmptyState
          container="bottle"
          title="Time for a new date"
          message={`Your plan was for milk until ${formatDate(plan.targetDay)}. If you’re carrying on, choose another date for a new estimate.`}
        />
      )}
      {isPlanCurrent && <WeaningResult plan={plan} onEdit={openSheet} />}
      {isSheetOpen && <WeaningPlanSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  )
}
