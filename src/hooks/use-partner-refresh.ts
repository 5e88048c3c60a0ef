import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { computeRefreshDelayMs } from '@/domain/sharing/request-error'
import { subscribeToForeground } from '@/stores/subscribers/subscription'

import { useServices } from './use-services'
import { useStores } from './use-stores'

import type { RequestError, RequestResult } from '@/domain/sharing/request-error'

export interface PartnerRefresh {
  /** Why the latest refresh failed, or null if it succeeded. */
  error: RequestError | null
  isRefreshing: boolean
  refreshSnapshot: () => Promise<unknown>
}

// Joins a request in flight, so that an older response cannot overwrite a newer one.
const REFETCH_OPTIONS = { cancelRefetch: false }

function getError(result: RequestResult | undefined): RequestError | null {
  return result?.ok === false ? result.error : null
}

/** Refreshes the partner store's snapshot on mount, on foreground and each minute. */
export function usePartnerRefresh(code: string): PartnerRefresh {
  const { appLifecycle } = useServices()
  const { queryClient, refreshSnapshot } = useStores().partnerStore
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['snapshot', code],
    queryFn: () => refreshSnapshot(code),
    refetchInterval: query => computeRefreshDelayMs(getError(query.state.data)),
    // A request is the only test of the connection, and the store is the only cache.
    networkMode: 'always',
    gcTime: 0,
  }, queryClient)

  useEffect(() => subscribeToForeground(appLifecycle, () => refetch(REFETCH_OPTIONS)), [appLifecycle, refetch])

  return { error: getError(data), isRefreshing: isFetching, refreshSnapshot: () => refetch(REFETCH_OPTIONS) }
}
