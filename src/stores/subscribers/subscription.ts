import type { AppLifecycle } from '@/services/app-lifecycle'

export type Unsubscribe = () => void

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}

export function subscribeToForeground(appLifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return appLifecycle.subscribeToState((state) => {
    if (state === 'active') {
      listener()
    }
  })
}
