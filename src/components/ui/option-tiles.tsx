import { StyleSheet } from 'react-native'

import { radius, spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { Card } from './card'
import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'

import type { ChoiceProps, Option } from './segmented-control'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface TileOption<Value> extends Option<Value> {
  icon: LucideIcon
}

interface TileProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  /** Leave undefined for a tile that is a button and not a choice. */
  isSelected?: boolean
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
})

export function Tile({ icon, label, onPress, isSelected }: TileProps): ReactNode {
  const color = isSelected ? 'accent' : 'text'
  const role = isSelected === undefined ? 'button' : 'radio'
  return (
    <Card role={role} aria-checked={isSelected} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color={color} />
      <Text variant="caption" weight="medium" color={color} align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  )
}

export function OptionTiles<Value>({ label, options, value, onChange }: ChoiceProps<Value, TileOption<Value>>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch">
      {options.map(option => (
        <Tile
          key={option.label}
          icon={option.icon}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  )
}
