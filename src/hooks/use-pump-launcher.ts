import { router } from 'expo-router'

import { useServices } from './use-services'
import { useStores } from './use-stores'

import type { SessionForm } from '@/domain/records/session-draft'

/** Both functions open the existing session instead, if one is running or unsaved. */
interface PumpLauncher {
  startPump: () => void
  addPastPump: (presets?: Partial<SessionForm>) => void
}

export function usePumpLauncher(): PumpLauncher {
  const { haptics } = useServices()
  const { logStore, pumpActions } = useStores()

  function startPump(): void {
    const hasStoppedDraft = logStore.getState().log.sessionDraft?.state === 'draft'
    pumpActions.startTimer()
    haptics.playImpact()
    router.navigate(hasStoppedDraft ? '/pump?intent=start' : '/pump')
  }

  function addPastPump(presets?: Partial<SessionForm>): void {
    pumpActions.startManualDraft(presets)
    router.navigate('/pump')
  }

  return { startPump, addPastPump }
}
