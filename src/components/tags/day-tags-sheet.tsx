import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { FieldError } from '@/components/ui/field-error'
import { Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { MAX_TAG_LENGTH } from '@/domain/records/day-tag'
import { listDayTags, listKnownTags } from '@/domain/tags/day-tags'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import { NewTagField } from './new-tag-field'
import { getTagAppearance } from './tag-appearance'

import type { NewTagForm } from './new-tag-field'
import type { DayKey } from '@/domain/time'
import type { ReactNode } from 'react'

const ERROR_MESSAGES = {
  invalid_tag: `A tag can have up to ${MAX_TAG_LENGTH} characters and no commas.`,
  // The sheet covers the toast that reports a failed write.
  write_failed: 'Your tags weren’t changed. Free up some space on your phone, then try again.',
}

const styles = StyleSheet.create({
  chips: { rowGap: spacing.sm },
})

/** Edits the tags of `day`. Each change is saved at once, and closing the sheet adds a tag that is still in the field. */
export function DayTagsSheet({ day, onClose }: { day: DayKey, onClose: () => void }): ReactNode {
  const { tagActions, toastStore } = useStores()
  const { formatLongDate } = useFormatter()
  const { control, getValues, reset, setError } = useForm<NewTagForm>({ defaultValues: { text: '' }, mode: 'onChange' })
  const dayTags = useLog(log => log.dayTags)
  // Keeps each chip in its position, also after its tag is removed from the only day that had it.
  const [initialTags] = useState(() => listKnownTags(dayTags))
  const [toggleError, setToggleError] = useState<string | null>(null)
  const selectedTags = listDayTags(dayTags, day)

  function toggleTag(tag: string): void {
    const result = selectedTags.includes(tag) ? tagActions.removeTag(day, tag) : tagActions.addTag(day, tag)
    setToggleError(result.ok ? null : ERROR_MESSAGES[result.error])
  }

  /** Returns the error message if the field's text was refused. */
  function addTypedTag(): string | null {
    const text = getValues('text')
    const result = text.trim() === '' ? null : tagActions.addTag(day, text)
    if (result?.ok === false) {
      setError('text', { message: ERROR_MESSAGES[result.error] })
      return ERROR_MESSAGES[result.error]
    }
    reset()
    return null
  }

  function handleDone(): void {
    if (addTypedTag() === null) {
      onClose()
    }
  }

  function handleDismiss(): void {
    const errorMessage = addTypedTag()
    if (errorMessage !== null) {
      toastStore.showErrorToast(errorMessage)
    }
    onClose()
  }

  return (
    <Sheet title="Tag this day" message={formatLongDate(day)} onClose={handleDismiss}>
      <Row role="group" aria-label="Tags" gap="sm" isWrapping style={styles.chips}>
        {[...new Set([...initialTags, ...selectedTags])].map(tag => (
          <Chip key={tag} {...getTagAppearance(tag)} isSelected={selectedTags.includes(tag)} onPress={() => toggleTag(tag)} />
        ))}
      </Row>
      <FieldError message={toggleError} />
      <NewTagField control={control} onSubmit={addTypedTag} />
      <Button label="Done" onPress={handleDone} />
    </Sheet>
  )
}
