import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/layout'

import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
})

/** Shows and announces what is wrong with the field above it. Renders nothing without a message. */
export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])

  if (!message) {
    return null
  }
  return (
    <Row gap="sm" align="flex-start" style={styles.row}>
      <View style={styles.icon}><Icon icon={CircleAlert} size={16} color="danger" /></View>
      <Text role="alert" variant="bodySmall" color="danger" style={styles.message}>{message}</Text>
    </Row>
  )
}
