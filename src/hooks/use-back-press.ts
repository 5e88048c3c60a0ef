import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Makes Android's Back call `onBackPress` instead of navigating, while `isEnabled` and the screen is focused. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android'
  const handleBackPress = useEffectEvent(() => {
    onBackPress()
    return true
  })

  useEffect(() => {
    const subscription = isActive ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()) : null
    return () => subscription?.remove()
  }, [isActive])
}
