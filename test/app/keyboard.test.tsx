import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native'

import { enterText, launchApp } from '@test/support/app'
import { buildRunningDraft } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'

import type { HostInstance } from 'react-native'

async function showKeyboard() {
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 544 } }))
}

it('moves a toast to the top while the keyboard is open', async () => {
  const keyValueStore = createFaultyStore()
  await launchApp({ log: { sessionDraft: buildRunningDraft() }, services: { keyValueStore } })
  keyValueStore.failWritesAfter(0)

  await showKeyboard()
  await enterText('Left amount', '60')

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 8 })
})

it('scrolls the focused input into the viewport that the keyboard leaves', async () => {
  await launchApp({ log: { sessionDraft: buildRunningDraft() } })
  const inputNode = { measureLayout: (_scrollNode, onSuccess) => onSuccess(0, 400, 60, 44) } as HostInstance
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(inputNode)
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({} as HostInstance)

  fireEvent(screen.getByRole('radio', { name: 'Both' }), 'layout', { nativeEvent: { layout: { height: 300 } } })
  await showKeyboard()

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 192 })
})
