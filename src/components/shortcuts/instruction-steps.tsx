import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  number: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.accentMuted },
  step: { flex: 1 },
}))

export function InstructionSteps({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles()
  return (
    <Section title="How to add it">
      <Card>
        {steps.map((step, index) => (
          <Row key={step} accessible align="flex-start">
            <Row justify="center" style={styles.number}>
              <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {index + 1}
              </Text>
            </Row>
            <Text style={styles.step}>{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  )
}
