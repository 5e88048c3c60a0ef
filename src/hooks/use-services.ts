import { ServicesContext } from '@/providers/contexts'

import { useRequiredContext } from './use-required-context'

import type { Services } from '@/services/services'

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext')
}
