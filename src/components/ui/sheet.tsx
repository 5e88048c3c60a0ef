import { useIsFocused } from 'expo-router'
import { useId, useLayoutEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import { useRequiredContext } from '@/hooks/use-required-context'
import { spacing } from '@/theme/layout'

import { IconTile } from './icon-tile'
import { SheetContext } from './sheet-context'
import { Text } from './text'

import type { Tone } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface SheetProps {
  /** Omit it when the children start with a heading of their own. */
  title?: string
  message?: string
  icon?: LucideIcon
  tone?: Tone
  /** Called on a swipe down, a tap outside and Android's Back. It must unmount the sheet. */
  onClose: () => void
  children?: ReactNode
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
})

function SheetContent({ title, message, icon, tone, children }: Omit<SheetProps, 'onClose'>): ReactNode {
  return (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && <IconTile icon={icon} tone={tone} size="large" />}
          <Text role="heading" variant={icon ? 'metricValue' : 'heading'} align="center">{title}</Text>
          {message ? <Text variant="bodySmall" color="textSecondary" align="center">{message}</Text> : null}
        </View>
      )}
      {children}
    </>
  )
}

function SheetRegistration(props: SheetProps): ReactNode {
  const id = useId()
  const updateEntries = useRequiredContext(SheetContext, 'SheetContext')

  useLayoutEffect(() => {
    updateEntries(entries => new Map(entries).set(id, { content: <SheetContent {...props} />, onClose: props.onClose }))
  }, [id, props, updateEntries])

  useLayoutEffect(() => {
    return () => updateEntries(entries => new Map([...entries].filter(([entryId]) => entryId !== id)))
  }, [id, updateEntries])

  return null
}

/**
 * A bottom sheet that is open while it is mounted on the focused screen. Its children render inside
 * `SheetHost`, so they have the app's contexts but not the screen's route.
 */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() && <SheetRegistration {...props} />
}
