import { act } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

/** Runs `enableHandler` with `Platform.OS` set to Android under either preset, then calls the last Back handler that it added. */
export async function pressAndroidBackAfter(enableHandler: () => Promise<void>) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await enableHandler()
  platform.restore()
  const [, handleBackPress] = addListener.mock.lastCall
  await act(async () => handleBackPress())
}
