import { useLocalSearchParams } from 'expo-router'

import { AddBagForm } from '@/components/stash/add-bag-form'
import { EditBagForm } from '@/components/stash/edit-bag-form'

import type { ReactNode } from 'react'

export default function BagRoute(): ReactNode {
  const { bagId } = useLocalSearchParams<{ bagId?: string }>()
  return bagId ? <EditBagForm bagId={bagId} /> : <AddBagForm />
}
