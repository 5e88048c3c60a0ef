import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useCompactLayout } from '@/hooks/use-compact-layout'

import type { ReactNode } from 'react'

interface ResultCardProps {
  caption: string
  headline: string
  detail?: string
  illustration: ReactNode
  children: ReactNode
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: 2 },
})

export function ResultCard({ caption, headline, detail, illustration, children }: ResultCardProps): ReactNode {
  const isCompact = useCompactLayout()
  return (
    <Card>
      <Row>
        <View accessible style={styles.labels}>
          <Text variant="bodySmall" weight="medium" color="textSecondary">{caption}</Text>
          <Text variant={isCompact ? 'metricValue' : 'title'}>{headline}</Text>
          {detail ? <Text variant="bodySmall" color="textSecondary">{detail}</Text> : null}
        </View>
        {illustration}
      </Row>
      {children}
    </Card>
  )
}
