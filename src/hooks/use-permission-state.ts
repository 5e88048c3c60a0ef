import { useStore } from 'zustand'

import { findDeliveryProblem } from '@/domain/notifications/delivery-problem'

import { useLog } from './use-log'
import { useStores } from './use-stores'

import type { DeliveryProblem } from '@/domain/notifications/delivery-problem'
import type { PermissionState } from '@/domain/notifications/permission-state'

/** Returns the state of the notification and alarm permissions, or null until it has been read. */
export function usePermissionState(): PermissionState | null {
  return useStore(useStores().reminderStore, state => state.permissionState)
}

export function useDeliveryProblem(): DeliveryProblem | null {
  const permissionState = usePermissionState()
  return useLog(log => permissionState && findDeliveryProblem(log.reminder, permissionState))
}
