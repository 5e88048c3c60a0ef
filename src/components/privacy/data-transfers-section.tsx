import Eye from 'lucide-react-native/icons/eye'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Users from 'lucide-react-native/icons/users'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Section } from '@/components/ui/section'

import type { ListRowProps } from '@/components/ui/list-row'
import type { ReactNode } from 'react'

const TRANSFERS: ListRowProps[] = [
  {
    icon: Users,
    tone: 'accent',
    title: 'Partner sharing',
    subtitle: 'Today’s total, your stash totals and days left go to Milkwell’s server. Your history and notes never do.',
  },
  { icon: Eye, tone: 'deepFreezer', title: 'Viewing a partner', subtitle: 'Only the code you enter is sent.' },
  { icon: FileSpreadsheet, tone: 'fridge', title: 'Exports and backups', subtitle: 'Files go only where you send them.' },
  { icon: Sparkles, tone: 'warning', title: 'Buying Premium', subtitle: 'Your app store handles the payment and sees none of your log.' },
]

export function DataTransfersSection(): ReactNode {
  return (
    <Section title="Only when you choose">
      <ListGroup>
        {TRANSFERS.map(transfer => <ListRow key={transfer.title} {...transfer} />)}
      </ListGroup>
    </Section>
  )
}
