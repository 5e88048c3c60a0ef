import { StyleSheet, View } from 'react-native'

import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'

import type { Container } from '@/components/ui/milk-shapes'
import type { Tone } from '@/theme/colors'
import type { ReactNode } from 'react'

interface DestinationSummaryProps {
  container: Container
  tone: Tone
  volumeMl: number
  title: string
  detail: string
  /** A trailing text button. */
  children?: ReactNode
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
})

/** Previews the records that saving the session creates. */
export function DestinationSummary({ title, detail, children, ...drawingProps }: DestinationSummaryProps): ReactNode {
  return (
    <Row>
      <MilkDrawing {...drawingProps} height={44} isAnimated />
      <View style={styles.labels}>
        <Text weight="medium">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">{detail}</Text>
      </View>
      {children}
    </Row>
  )
}
