import { StyleSheet } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  number: { minWidth: 26 },
  step: { flex: 1 },
})

export function InstructionSteps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <Section title="How to add it">
      <Card>
        {steps.map((step, index) => (
          <Row key={step} accessible align="flex-start">
            <Row justify="center" style={styles.number}><Badge tone="accent" label={String(index + 1)} /></Row>
            <Text style={styles.step}>{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  )
}
