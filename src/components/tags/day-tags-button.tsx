import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { Touchable } from '@/components/ui/touchable'
import { useDayName } from '@/hooks/use-day-name'
import { MIN_TOUCH_SIZE } from '@/theme/layout'

import { getTagAppearance, TAG_COLOR } from './tag-appearance'

import type { DayKey } from '@/domain/time'
import type { ReactNode } from 'react'

interface DayTagsButtonProps {
  day: DayKey
  tags: readonly string[]
  onPress: () => void
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6, minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
})

export function DayTagsButton({ day, tags, onPress }: DayTagsButtonProps): ReactNode {
  const dayName = useDayName(day)
  return (
    <Touchable aria-label={`Tags for ${dayName}: ${tags.join(', ') || 'none'}`} onPress={onPress} style={styles.button}>
      {tags.map(tag => <Badge key={tag} tone={TAG_COLOR} {...getTagAppearance(tag)} />)}
      <Badge icon={Plus} label="Tag" />
    </Touchable>
  )
}
