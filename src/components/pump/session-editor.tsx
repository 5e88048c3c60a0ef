import Check from 'lucide-react-native/icons/check'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { createSessionForm } from '@/domain/pump/session-form'
import { findSessionMilk, listMilkBags } from '@/domain/pump/session-milk'
import { closeScreen } from '@/hooks/navigation'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { AmountFields } from './amount-fields'
import { BagLimitSheet } from './bag-limit-sheet'
import { DeleteSessionSheet } from './delete-session-sheet'
import { DestinationFields } from './destination-fields'
import { DetailFields } from './detail-fields'
import { SESSION_ERROR_MESSAGES } from './session-messages'
import { SessionTotal } from './session-total'

import type { Session } from '@/domain/records/session'
import type { SessionForm } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

export function SessionEditor({ session }: { session: Session }): ReactNode {
  const { sessionEditActions } = useStores()
  const submitForm = useSubmit(SESSION_ERROR_MESSAGES)
  const bags = useLog(log => log.bags)
  const pitcher = useLog(log => log.pitcher)
  const feeds = useLog(log => log.feeds)
  const draft = useLog(log => log.sessionEditDrafts.find(form => form.id === session.id))
  const [openSheet, setOpenSheet] = useState<'delete' | 'discard' | 'bag_limit' | null>(null)
  const milk = findSessionMilk({ bags, pitcher, feeds }, session)
  const form = draft ?? createSessionForm(session, listMilkBags(milk))

  function closeSheet(): void {
    setOpenSheet(null)
  }

  function handleChange(changes: Partial<SessionForm>): void {
    sessionEditActions.putDraft({ ...form, ...changes })
  }

  function handleSave(changes: Partial<SessionForm> = {}): void {
    const error = submitForm(() => sessionEditActions.saveSession({ ...form, ...changes }), 'Pump saved')
    setOpenSheet(error === 'bag_limit' ? error : null)
  }

  function handleDelete(removesMilk: boolean): void {
    closeSheet()
    submitForm(() => sessionEditActions.deleteSession(session.id, removesMilk), 'Pump deleted')
  }

  function requestDelete(): void {
    if (milk.kind === 'none' || milk.kind === 'touched') {
      handleDelete(false)
    }
    else {
      setOpenSheet('delete')
    }
  }

  return (
    <Screen
      title="Edit pump"
      navigation="close"
      onNavigate={draft ? () => setOpenSheet('discard') : closeScreen}
      actions={<IconButton icon={Trash} label="Delete pump" onPress={requestDelete} />}
      footer={<Button size="large" icon={Check} label="Save" onPress={handleSave} />}
    >
      <SessionTotal form={form} isDraft={draft !== undefined} />
      <AmountFields form={form} onChange={handleChange} />
      <DestinationFields form={form} milk={milk} onChange={handleChange} />
      <DetailFields form={form} onChange={handleChange} />
      {openSheet === 'delete' && <DeleteSessionSheet milk={milk} onDelete={handleDelete} onClose={closeSheet} />}
      {openSheet === 'discard' && (
        <DiscardChangesSheet onDiscard={() => sessionEditActions.discardDraft(session.id)} onClose={closeSheet} />
      )}
      {openSheet === 'bag_limit' && (
        <BagLimitSheet onSaveWithoutBags={() => handleSave({ destination: null })} onClose={closeSheet} />
      )}
    </Screen>
  )
}
