import { isStartLink } from '@/domain/shortcuts/start-request'

/**
 * Hides the start link from the router, which on Android receives it again after a reload and misses
 * it during a slow launch. `useStartRequests` handles each delivery once.
 */
export function redirectSystemPath({ path, initial }: { path: string, initial: boolean }): string | null {
  if (!isStartLink(path)) {
    return path
  }
  return initial ? '/' : null
}
