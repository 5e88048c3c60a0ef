import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'

import { DISCLAIMER } from './disclaimer'

import type { ReactNode } from 'react'

export function DisclaimerRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow icon={Stethoscope} title="Disclaimer" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet icon={Stethoscope} tone="accent" title="Not medical advice" message={DISCLAIMER} onClose={() => setIsOpen(false)}>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  )
}
