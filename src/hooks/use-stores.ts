import { StoresContext } from '@/providers/contexts'

import { useRequiredContext } from './use-required-context'

import type { Stores } from '@/stores/stores'

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext')
}
