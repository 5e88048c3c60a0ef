import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { createThemedStyles } from '@/hooks/use-theme'
import { useUndo } from '@/hooks/use-undo'
import { radius, spacing } from '@/theme/layout'

import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'
import { Touchable } from './touchable'

import type { Toast } from '@/stores/toast-store'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

const useStyles = createThemedStyles(colors => ({
  toast: { flexDirection: 'row', minHeight: 52, borderRadius: radius.card, backgroundColor: colors.toast, pointerEvents: 'box-none' },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  message: { flex: 1 },
  undo: { justifyContent: 'center', paddingHorizontal: spacing.xl },
}))

export function ToastView({ toast, style }: { toast: Toast, style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles()
  const undoTransaction = useUndo()
  return (
    <Animated.View testID="toast" entering={FadeInDown.duration(180)} style={[styles.toast, style]}>
      <Row style={styles.content}>
        <Icon icon={toast.kind === 'error' ? CircleAlert : CircleCheck} color="toastAccent" />
        <Text role="status" variant="bodySmall" weight="medium" color="onToast" style={styles.message}>{toast.message}</Text>
      </Row>
      {toast.kind === 'undo' && (
        <Touchable onPress={undoTransaction} style={styles.undo}>
          <Text weight="semibold" color="toastAccent">Undo</Text>
        </Touchable>
      )}
    </Animated.View>
  )
}
