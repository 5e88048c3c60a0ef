import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { unitSchema } from '@/domain/volume'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import type { ChoiceProps } from '@/components/ui/segmented-control'
import type { DateOrder } from '@/domain/import/dates'
import type { ImportReview } from '@/stores/import-store'
import type { ReactNode } from 'react'

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst']

const styles = StyleSheet.create({
  labels: { gap: 2 },
})

function QuestionCard<Value>({ message, ...choiceProps }: ChoiceProps<Value> & { message: string }): ReactNode {
  return (
    <Card>
      <View style={styles.labels}>
        <Text role="heading" weight="semibold">{choiceProps.label}</Text>
        <Text variant="bodySmall" color="textSecondary">{message}</Text>
      </View>
      <SegmentedControl {...choiceProps} />
    </Card>
  )
}

/** Asks for what the file leaves ambiguous. No answer is preselected. */
export function ImportQuestions({ review: { file, answers } }: { review: ImportReview }): ReactNode {
  const { importStore } = useStores()
  const { formatDate } = useFormatter()
  const { ambiguousDate, unitlessAmount } = file.conventions
  return (
    <>
      {ambiguousDate !== undefined && (
        <QuestionCard
          label={`Which day is ${ambiguousDate.text}?`}
          message="The dates in this file can be read two ways."
          options={DATE_ORDERS.map(value => ({ value, label: formatDate(ambiguousDate[value]) }))}
          value={answers.dateOrder}
          onChange={dateOrder => void importStore.updateAnswers({ dateOrder })}
        />
      )}
      {unitlessAmount !== undefined && (
        <QuestionCard
          label={`Is ${unitlessAmount} in ml or oz?`}
          message="This file has amounts without a unit."
          options={unitSchema.options.map(value => ({ value, label: value }))}
          value={answers.unit}
          onChange={unit => void importStore.updateAnswers({ unit })}
        />
      )}
    </>
  )
}
