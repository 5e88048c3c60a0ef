import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ReactNode } from 'react'

const DOUBLE_TAP_INTERVAL_MS = 350

function TimedOverlay(): ReactNode {
  const [isActive, setIsActive] = useState(true)
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeout)
  }, [])
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
}

/**
 * Absorbs its parent's touches briefly after the screen appears. Start Pump, Stop and Save occupy
 * the same position, so the second half of a double tap would otherwise press the next one.
 */
export function DoubleTapGuard(): ReactNode {
  return <TimedOverlay key={String(useIsFocused())} />
}
