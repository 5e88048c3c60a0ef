import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { formatShareCode } from '@/domain/sharing/credentials'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'

const INVITATION = 'See today’s milk and our stash in Milkwell. Choose “View a partner” and enter this code:'

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  code: { letterSpacing: 0.5 },
  buttons: { rowGap: spacing.sm, paddingTop: spacing.xs },
})

export function ShareCodeCard({ code }: { code: string }): ReactNode {
  const { textSharing } = useServices()
  const { toastStore } = useStores()
  const isCompact = useCompactLayout()
  const formattedCode = formatShareCode(code)

  function handleCopy(): void {
    textSharing.copyText(formattedCode).then(
      () => toastStore.showToast('Code copied'),
      () => toastStore.showErrorToast('Couldn’t copy the code. Your partner can type it instead.'),
    )
  }

  function handleSend(): void {
    textSharing.shareText(`${INVITATION} ${formattedCode}`)
      .catch(() => toastStore.showErrorToast('Couldn’t open the share sheet. Copy the code instead.'))
  }

  return (
    <Card style={styles.card}>
      <Text variant="bodySmall" color="textSecondary" align="center">Your partner enters this code</Text>
      <Text selectable variant={isCompact ? 'metricValue' : 'title'} align="center" style={styles.code}>{formattedCode}</Text>
      <Row gap="sm" isWrapping style={styles.buttons}>
        <Button grow={1} variant="secondary" icon={Copy} label="Copy" onPress={handleCopy} />
        <Button grow={1} icon={Share} label="Send" onPress={handleSend} />
      </Row>
    </Card>
  )
}
