import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'
import type { FlexStyle, ViewProps } from 'react-native'

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  isWrapping?: boolean
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
})

export function Row({ gap = 'md', align = 'center', justify, isWrapping, style, ...props }: RowProps): ReactNode {
  const layout = { columnGap: spacing[gap], alignItems: align, justifyContent: justify }
  return <View {...props} style={[styles.row, layout, isWrapping && styles.wrapping, style]} />
}
