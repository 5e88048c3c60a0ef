import Plus from 'lucide-react-native/icons/plus'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { TextField } from '@/components/ui/text-field'
import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'

export interface NewTagForm {
  text: string
}

const LABEL = 'Your own tag'

const styles = StyleSheet.create({
  input: { flex: 1 },
  button: { paddingTop: spacing.xs },
})

export function NewTagField({ control, onSubmit }: { control: Control<NewTagForm>, onSubmit: () => void }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'text' })
  return (
    <Section title={LABEL}>
      <Row gap="sm" align="flex-start">
        <View style={styles.input}>
          <TextField
            label={LABEL}
            placeholder="Such as “new flange”"
            returnKeyType="done"
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
          />
        </View>
        <View style={styles.button}>
          <IconButton icon={Plus} label="Add tag" isDisabled={field.value.trim() === ''} onPress={onSubmit} />
        </View>
      </Row>
    </Section>
  )
}
