import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import { ListGroup } from '@/components/ui/list-group'
import { SCREEN_GUTTER, spacing } from '@/theme/layout'

import { BagCheckboxRow } from './bag-checkbox-row'
import { ProposalHeader } from './proposal-header'

import type { DaycareProposal } from '@/hooks/use-daycare-proposal'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs },
})

export function ProposalList({ proposal }: { proposal: DaycareProposal }): ReactNode {
  const { bags, selection } = proposal
  return (
    <FlashList
      data={bags}
      keyExtractor={bag => bag.id}
      renderItem={({ item, index }) => (
        <ListGroup isFirst={index === 0} isLast={index === bags.length - 1}>
          <BagCheckboxRow bag={item} selection={selection} />
        </ListGroup>
      )}
      ListHeaderComponent={<ProposalHeader proposal={proposal} />}
      keyboardShouldPersistTaps="handled"
      // Anchoring the first row would scroll the list when "Fridge first" reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}
