import { createThemedStyles } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius } from '@/theme/layout'

import { Icon } from './icon'
import { Touchable } from './touchable'

import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  isDisabled?: boolean
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}))

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon icon={icon} />
    </Touchable>
  )
}
