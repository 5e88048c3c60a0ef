import { useStores } from './use-stores'

// Scaffold.
export function useNotificationResponses(): void {
  useStores()
}
