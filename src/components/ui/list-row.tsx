import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'

import { Icon } from './icon'
import { IconTile } from './icon-tile'
import { Row } from './row'
import { Text } from './text'
import { Touchable } from './touchable'

import type { TouchableProps } from './touchable'
import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'onLongPress'> {
  title: string
  /** Follows the title on its line: a `Badge`. */
  titleAccessory?: ReactNode
  subtitle?: string
  /** A last line that is cut off at the row's width: a note. */
  excerpt?: string
  icon?: LucideIcon
  /** Colors the icon. `danger` also colors the title. */
  tone?: Tone
  /** Takes the place of the icon: a drawing. */
  leading?: ReactNode
  value?: string
  /** Takes the place of the chevron. */
  trailing?: ReactNode
  onPress?: () => void
  isDisabled?: boolean
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 53,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  // The value wraps below the title when the two do not fit on one line.
  content: { flex: 1 },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -2 },
}))

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleAccessory, subtitle, excerpt, icon, tone, leading, value, trailing, onPress, isDisabled, ...rest } = props
  const styles = useStyles()
  const chevron = onPress && <View style={styles.chevron}><Icon icon={ChevronRight} size={18} color="textSecondary" /></View>
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row gap="sm" isWrapping style={styles.content}>
        <View style={styles.labels}>
          <Row gap="sm" isWrapping>
            <Text weight="medium" color={tone === 'danger' ? 'danger' : 'text'} style={styles.value}>{title}</Text>
            {titleAccessory}
          </Row>
          {subtitle ? <Text variant="bodySmall" color="textSecondary">{subtitle}</Text> : null}
          {excerpt ? <Text variant="caption" color="textSecondary" numberOfLines={1}>{excerpt}</Text> : null}
        </View>
        {value ? <Text variant="bodySmall" color="textSecondary" style={styles.value}>{value}</Text> : null}
      </Row>
      {trailing ?? chevron}
    </>
  )
  return onPress
    ? <Touchable {...rest} disabled={isDisabled} onPress={onPress} style={styles.row}>{content}</Touchable>
    : <View style={styles.row}>{content}</View>
}
