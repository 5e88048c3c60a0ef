import { act, fireEvent, render, screen } from '@testing-library/react-native'
import * as ExpoLinking from 'expo-linking'
import { Linking } from 'react-native'

import { Root } from '@/root'

import { PICKER_LABEL } from './fakes/date-time-picker'
import { createInstallation, readStoredLog } from './installation'

import type { InstallationOptions } from './installation'

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

async function mountRoot(services, path: string) {
  const url = `milkwell:/${path}`
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(url)
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url)
  render(<Root services={services} />)
  await advanceTime(0)
}

/** Renders the whole app, with fake services, at `path`. */
export async function launchApp({ path = '/', ...options }: InstallationOptions & { path?: string } = {}) {
  const services = createInstallation(options)
  await mountRoot(services, path)

  async function setAppState(state: 'active' | 'inactive' | 'background') {
    await act(async () => services.appLifecycle.emitState(state))
    await advanceTime(0)
  }

  return {
    services,
    setAppState,
    readStoredLog: () => readStoredLog(services.keyValueStore),
    /** Leaves the app for `durationMs`, during which no timer runs, and returns to it. */
    suspendApp: async (durationMs: number) => {
      await setAppState('background')
      jest.setSystemTime(Date.now() + durationMs)
      await setAppState('active')
    },
    /** Kills the app and starts it again on the same storage. */
    relaunchApp: async ({ path: relaunchPath = '/', afterMs = 0 } = {}) => {
      screen.unmount()
      jest.setSystemTime(Date.now() + afterMs)
      await mountRoot(services, relaunchPath)
    },
  }
}

export async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab' | 'checkbox', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(0)
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name)
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

/** Answers the open picker with `HH:mm`, `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
export async function pickDateTime(text: string) {
  await enterText(PICKER_LABEL, text)
  await pressButton('Done')
}
