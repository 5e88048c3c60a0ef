import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'

import type { ReactNode } from 'react'

interface TitledCardProps {
  title: string
  footnote?: string
  children: ReactNode
}

export function TitledCard({ title, footnote, children }: TitledCardProps): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="bodySmall" weight="medium" color="textSecondary">{title}</Text>
      {children}
      {footnote ? <Text variant="caption" color="textSecondary">{footnote}</Text> : null}
    </Card>
  )
}
