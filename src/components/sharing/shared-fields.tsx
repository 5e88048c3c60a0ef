import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'

import { Icon } from '@/components/ui/icon'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Section } from '@/components/ui/section'

import type { ReactNode } from 'react'

export function SharedFields(): ReactNode {
  const checkIcon = <Icon icon={Check} color="fridge" />
  return (
    <Section title="What they see">
      <ListGroup>
        <ListRow leading={checkIcon} title="Today’s total" />
        <ListRow leading={checkIcon} title="Your stash and days left" />
        <ListRow leading={<Icon icon={X} color="textSecondary" />} title="Never your history, notes or tags" />
      </ListGroup>
    </Section>
  )
}
