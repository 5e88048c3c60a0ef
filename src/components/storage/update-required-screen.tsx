import { View } from 'react-native'

import { EmptyState } from '@/components/ui/empty-state'
import { createThemedStyles } from '@/hooks/use-theme'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}))

export function UpdateRequiredScreen(): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.screen}>
      <EmptyState
        container="bottle"
        title="Update Milkwell to open your log"
        message="Your log was saved by a newer version of the app. It is safe, and opens again once you update."
      />
    </View>
  )
}
