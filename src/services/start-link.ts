import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'

import { isStartLink } from '@/domain/shortcuts/start-request'

/**
 * Returns true once for each delivery of the start link. expo-linking keeps the latest URL in native
 * memory, so a link that arrived before JavaScript was ready is found, and a cleared one stays cleared
 * after a reload.
 */
export function consumeStartLink(): boolean {
  const hasStartLink = isStartLink(getLinkingURL())
  if (hasStartLink) {
    clearInitialURL()
  }
  return hasStartLink
}

export function subscribeToLinks(listener: () => void): () => void {
  const subscription = addEventListener('url', listener)
  return () => subscription.remove()
}
