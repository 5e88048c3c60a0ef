import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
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

const INVALID_TAG_MESSAGE = `A tag can have up to ${MAX_TAG_LENGTH} characters and no commas.`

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
  const selectedTags = listDayTags(dayTags, day)

  function toggleTag(tag: string): void {
    const changeTag = selectedTags.includes(tag) ? tagActions.removeTag : tagActions.addTag
    changeTag(day, tag)
  }

  /** Returns the error code if the field's text was not added. The log store reports `write_failed` as a toast. */
  function addTypedTag(): 'invalid_tag' | 'write_failed' | null {
    const text = getValues('text')
    const result = text.trim() === '' ? null : tagActions.addTag(day, text)
    if (!result || result.ok) {
      reset()
      return null
    }
    if (result.error === 'invalid_tag') {
      setError('text', { message: INVALID_TAG_MESSAGE })
    }
    return result.error
  }

  function handleDone(): void {
    if (addTypedTag() === null) {
      onClose()
    }
  }

  function handleDismiss(): void {
    if (addTypedTag() === 'invalid_tag') {
      toastStore.showErrorToast(INVALID_TAG_MESSAGE)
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
      <NewTagField control={control} onSubmit={addTypedTag} />
      <Button label="Done" onPress={handleDone} />
    </Sheet>
  )
}
