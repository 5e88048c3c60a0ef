import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/ui/icon-tile'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { useCompactLayout } from '@/hooks/use-compact-layout'

import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface FileHeadingProps {
  icon: LucideIcon
  tone: Tone
  title: string
  subtitle: string
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
})

/** Heads a card that describes a file. The compact layout omits the icon, so that a file name fits on one line. */
export function FileHeading({ icon, tone, title, subtitle }: FileHeadingProps): ReactNode {
  const isCompact = useCompactLayout()
  return (
    <Row>
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant={isCompact ? 'bodySmall' : 'body'} weight="medium">{title}</Text>
        <Text variant={isCompact ? 'caption' : 'bodySmall'} color="textSecondary">{subtitle}</Text>
      </View>
    </Row>
  )
}
