import { discardPitcher } from '@/domain/pitcher/pitcher-draws'
import { portionPitcher } from '@/domain/pitcher/portion'

import type { CoreStores } from './core-stores'
import type { PortionError, PortionForm } from '@/domain/pitcher/portion'
import type { WriteResult } from '@/storage/storage'

export interface PitcherActions {
  portionPitcher: (form: PortionForm) => WriteResult<PortionError>
  discardPitcher: () => WriteResult<'pitcher_empty'>
}

export function createPitcherActions({ logStore }: CoreStores): PitcherActions {
  return {
    portionPitcher: form => logStore.commitRule((log, context) => portionPitcher(log, form, context)),
    discardPitcher: () => logStore.commitRule(discardPitcher),
  }
}
