import { Pressable, StyleSheet } from 'react-native'

import type { ReactNode } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  )
}
