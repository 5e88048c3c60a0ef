import { router } from 'expo-router'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useDevice } from '@/hooks/use-device'
import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
})

export function LocalLogCard(): ReactNode {
  const isParentRole = useDevice().role === 'parent'
  return (
    <Card style={styles.card}>
      <IconTile icon={ShieldCheck} tone="success" size="large" />
      <Text role="heading" variant="heading" align="center">Your log stays on this phone</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        No account, no tracking and no cloud copy.
        {isParentRole && ' Save a backup in case you lose your phone.'}
      </Text>
      {isParentRole && (
        <Button variant="secondary" size="small" label="Back up your log" onPress={() => router.navigate('/backup')} />
      )}
    </Card>
  )
}
