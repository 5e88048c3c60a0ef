import { IntroCard } from '@/components/ui/intro-card'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'

import { ChooseFileButton } from './choose-file-button'
import { SOURCES } from './sources'

import type { ReactNode } from 'react'

export function ImportOverview(): ReactNode {
  return (
    <Screen title="Import pumps" navigation="back" footer={<ChooseFileButton label="Choose a CSV file" />}>
      <IntroCard title="Bring your history along" message="You’ll see a preview before anything is added. The file stays on your phone." />
      <Section title="Works with">
        <ListGroup>
          {Object.values(SOURCES).map(source => <ListRow key={source.title} {...source} />)}
        </ListGroup>
      </Section>
    </Screen>
  )
}
