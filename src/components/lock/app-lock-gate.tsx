import { StyleSheet, View } from 'react-native'

import { useIsLocked } from '@/hooks/use-is-locked'

import { LockScreen } from './lock-screen'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views, and their scroll positions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
})

/** Keeps `children` mounted but hidden while the app is locked, so that unlocking resumes the task or the link. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked()
  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.fill, isLocked && styles.hidden]}>{children}</View>
      {isLocked && <LockScreen />}
    </View>
  )
}
