import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { FREE_HISTORY_DAYS } from '@/domain/limits'
import { openUpgradePrompt } from '@/hooks/navigation'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  text: { flex: 1 },
})

export function HistoryLimitCard(): ReactNode {
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Lock} tone="accent" />
        <View style={styles.text}>
          <Text weight="semibold">Your older days are safe</Text>
          <Text variant="bodySmall" color="textSecondary">
            {`The free version shows the last ${FREE_HISTORY_DAYS} days. Exports and backups always include everything.`}
          </Text>
        </View>
      </Row>
      <Button size="small" label="See all with Premium" onPress={() => openUpgradePrompt('history')} />
    </Card>
  )
}
