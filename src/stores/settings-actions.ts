import { changeSettings } from '@/domain/log/log'

import type { CoreStores } from './core-stores'
import type { Device } from '@/domain/records/device'
import type { Settings } from '@/domain/records/settings'
import type { WriteResult } from '@/storage/storage'

export type FirstRunChoices = Pick<Settings, 'unit'> & Pick<Device, 'role' | 'areCrashReportsEnabled'>

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => WriteResult
  completeFirstRun: (choices: FirstRunChoices) => void
}

export function createSettingsActions({ deviceStore, logStore }: CoreStores): SettingsActions {
  function updateSettings(changes: Partial<Settings>): WriteResult {
    return logStore.commitChange(log => changeSettings(log, changes))
  }

  function completeFirstRun({ unit, ...deviceChoices }: FirstRunChoices): void {
    if (updateSettings({ unit }).ok) {
      deviceStore.updateDocument(deviceChoices)
    }
  }

  return { updateSettings, completeFirstRun }
}
