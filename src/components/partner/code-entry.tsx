import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { IntroCard } from '@/components/ui/intro-card'
import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { TextField } from '@/components/ui/text-field'
import { useBackPress } from '@/hooks/use-back-press'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { COMPACT_FONT_SCALE, fontFamilies, textStyles } from '@/theme/typography'

import { PartnerScreen } from './partner-screen'
import { useCodeForm } from './use-code-form'

import type { ReactNode } from 'react'

interface CodeEntryProps {
  /** A code is in use, and cancelling returns to it. */
  isCancellable: boolean
  onClose: () => void
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    textAlign: 'center',
    letterSpacing: 1,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.metricValue.fontSize,
  },
  compactInput: { fontSize: textStyles.heading.fontSize },
})

export function CodeEntry({ isCancellable, onClose }: CodeEntryProps): ReactNode {
  const isCompact = useCompactLayout()
  const { text, errorMessage, isSubmitting, changeText, submitCode } = useCodeForm(onClose)
  useBackPress(isCancellable, onClose)
  const footer = (
    <Row gap="sm">
      {isCancellable && !isSubmitting && <Button size="large" variant="secondary" label="Cancel" onPress={onClose} />}
      <Button grow={1} size="large" label={isSubmitting ? 'Connecting…' : 'Connect'} isLoading={isSubmitting} onPress={submitCode} />
    </Row>
  )

  return (
    <PartnerScreen footer={footer}>
      <Section title="Share code">
        <TextField
          label="Share code"
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          readOnly={isSubmitting}
          value={text}
          errorMessage={errorMessage}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
          style={[styles.input, isCompact && styles.compactInput]}
        />
      </Section>
      <IntroCard
        title="Get your partner’s code"
        message="It’s in Milkwell on their phone, under Settings, then Partner sharing."
      />
    </PartnerScreen>
  )
}
