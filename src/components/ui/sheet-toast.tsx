import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import { ToastView } from './toast-view'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.xl, marginTop: spacing.md },
})

/** Shows the toast inside the open sheet, which covers `ToastHost`. An undo toast predates the sheet, so it is omitted. */
export function SheetToast(): ReactNode {
  const toast = useStore(useStores().toastStore, state => state.toast)
  return toast && toast.kind !== 'undo' && <ToastView toast={toast} style={styles.toast} />
}
