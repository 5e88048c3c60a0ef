import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/layout'

import { Text } from './text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.md },
})

/** Explains the row above it in a `ListGroup`. Unlike a subtitle, it spans the card and stays readable if the row is disabled. */
export function ListNote({ children }: { children: string }): ReactNode {
  return <Text variant="bodySmall" color="textSecondary" style={styles.note}>{children}</Text>
}
