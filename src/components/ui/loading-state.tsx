import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'

import { Text } from './text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
})

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={message} size="large" color={colors.accent} />
      <Text variant="bodySmall" color="textSecondary" align="center">{message}</Text>
    </View>
  )
}
