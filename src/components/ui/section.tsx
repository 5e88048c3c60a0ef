import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/layout'

import { Text } from './text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
})

export function Section({ title, children }: { title: string, children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodySmall" weight="medium" color="textSecondary" style={styles.title}>{title}</Text>
      {children}
    </View>
  )
}
