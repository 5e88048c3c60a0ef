import { useStores } from './use-stores'

// Scaffold.
export function useStartRequests(): void {
  useStores()
}
