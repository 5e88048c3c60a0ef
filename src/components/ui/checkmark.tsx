import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/use-theme'
import { radius } from '@/theme/layout'

import { Icon } from './icon'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  circle: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  checked: { backgroundColor: colors.primary },
  unchecked: { borderWidth: 1.5, borderColor: colors.controlBorder },
}))

/** Shows the state of the checkbox or radio row around it. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  )
}
