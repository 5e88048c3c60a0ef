import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { createSessionForm } from '@/domain/pump/session-form'
import { enterText, launchApp, pressButton } from '@test/support/app'
import { buildBag, buildRunningDraft, buildSession } from '@test/support/builders'

const SESSION_ID = 'session'

function launchEditor(sessionOverrides = {}, content = {}) {
  const sessions = [buildSession({ id: SESSION_ID, ...sessionOverrides })]
  return launchApp({ path: `/session?sessionId=${SESSION_ID}`, log: { ...content, sessions } })
}

it('keeps 2.25 oz exact when only the note is edited', async () => {
  const app = await launchEditor({ leftMl: 66.54 }, { settings: { unit: 'oz' } })

  await pressButton('Note')
  await enterText('Note', 'Sore')
  await pressButton('Done')
  await pressButton('Save')

  expect(app.readStoredLog().sessions).toMatchObject([{ leftMl: 66.54, note: 'Sore' }])
})

it('reopens an unsaved edit after a kill', async () => {
  const app = await launchEditor()
  await enterText('Left amount', '7')

  await app.relaunchApp()

  expect(screen.getByLabelText('Left amount')).toHaveDisplayValue('7')
})

it('asks before closing with unsaved changes', async () => {
  await launchEditor()
  await enterText('Left amount', '7')

  await pressButton('Close')

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen()
})

it('asks before Android’s Back closes unsaved changes', async () => {
  await launchApp({ log: { sessions: [buildSession()] } })
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await pressButton('Last pump')
  await enterText('Left amount', '7')
  platform.restore()
  const [, handleBackPress] = addListener.mock.lastCall

  await act(async () => handleBackPress())

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen()
})

it('discards the draft of a pump that no longer exists', async () => {
  const app = await launchApp({ log: { sessionEditDrafts: [createSessionForm(buildSession(), [])] } })

  expect(app.readStoredLog().sessionEditDrafts).toEqual([])
})

it('reopens a saved edit on Undo', async () => {
  await launchEditor()
  await enterText('Left amount', '7')
  await pressButton('Save')

  await pressButton('Undo')

  expect(screen.getByLabelText('Left amount')).toHaveDisplayValue('7')
})

it('leaves a minimized timer closed when Undo restores a deleted pump', async () => {
  await launchEditor({}, { sessionDraft: buildRunningDraft() })
  await pressButton('Delete pump')

  await pressButton('Undo')

  expect(screen.queryByRole('timer')).not.toBeOnTheScreen()
})

it('edits a total without sides as one amount', async () => {
  const app = await launchEditor({ leftMl: 0, rightMl: 0, combinedMl: 120, endedAt: null, destination: null })

  await enterText('Amount', '130')
  await pressButton('Save')

  expect(app.readStoredLog().sessions).toMatchObject([{ combinedMl: 130, leftMl: 0, endedAt: null }])
})

it('says that touched milk keeps its volume', async () => {
  await launchEditor({ destination: 'bag' }, { bags: [buildBag({ sourceSessionId: SESSION_ID, remainingMl: 30 })] })

  expect(screen.getByText(/won’t change your stash/)).toBeOnTheScreen()
})

it('deletes a pump with its untouched milk', async () => {
  const app = await launchEditor({ destination: 'bag' }, { bags: [buildBag({ sourceSessionId: SESSION_ID })] })

  await pressButton('Delete pump')
  await pressButton('Delete pump and milk')

  expect(app.readStoredLog()).toMatchObject({ sessions: [], bags: [] })
})

it('restores a deleted pump on Undo', async () => {
  const app = await launchEditor()

  await pressButton('Delete pump')
  await pressButton('Undo')

  expect(app.readStoredLog().sessions).toMatchObject([{ id: SESSION_ID }])
})

it('closes only the top sheet on Back', async () => {
  await launchEditor()
  await pressButton('Time')
  await pressButton('End')

  await pressButton('Dismiss sheet')

  expect(screen.getByRole('heading', { name: 'When did you pump?' })).toBeOnTheScreen()
})

it('keeps a sheet open when the close event of the previous one arrives late', async () => {
  await launchEditor()
  await pressButton('Note')
  await pressButton('Done')

  await pressButton('Time')

  expect(screen.getByRole('heading', { name: 'When did you pump?' })).toBeOnTheScreen()
})

it('takes the result of a system picker dialog', async () => {
  const dateTimePicker = { presentation: 'dialog', openDialog: async () => Date.parse('2027-01-14T14:10-05:00') } as const
  await launchApp({ path: `/session?sessionId=${SESSION_ID}`, log: { sessions: [buildSession({ id: SESSION_ID })] }, services: { dateTimePicker } })

  await pressButton('Time')
  await pressButton('End')

  expect(screen.getByText('30 min of pumping')).toBeOnTheScreen()
})

it('explains a link to a pump that no longer exists', async () => {
  await launchApp({ path: '/session?sessionId=missing' })

  expect(screen.getByText('This pump is no longer in your log')).toBeOnTheScreen()
})
