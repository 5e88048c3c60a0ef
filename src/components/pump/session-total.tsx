import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Badge } from '@/components/ui/badge'
import { Metric } from '@/components/ui/metric'
import { getFormTotalMl } from '@/domain/pump/session-form'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import type { SessionForm } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: spacing.xs },
})

export function SessionTotal({ form, isDraft }: { form: SessionForm, isDraft: boolean }): ReactNode {
  const { unit, formatVolumeValue } = useFormatter()
  const hasUnsavedDraft = useStore(useStores().logStore, state => state.hasUnsavedDraft)
  const totalMl = getFormTotalMl(form)

  return (
    <View style={styles.total}>
      <Metric variant="displayLarge" value={totalMl === null ? '–' : formatVolumeValue(totalMl)} unit={unit} />
      {hasUnsavedDraft
        ? <Badge icon={CircleAlert} tone="danger" label="Draft not saved" />
        : <Badge icon={Check} tone="success" label={isDraft ? 'Draft saved' : 'In your log'} />}
    </View>
  )
}
