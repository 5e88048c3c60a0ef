import { createStore } from 'zustand/vanilla'

import { createFailure } from '@/domain/result'

import { runInSlices } from './run-in-slices'

import type { Job } from '@/domain/job'
import type { Result } from '@/domain/result'
import type { OutputFile } from '@/domain/text-file'
import type { Files, WriteFileError } from '@/services/files'
import type { StoreApi } from 'zustand/vanilla'

export type DeliveryMethod = 'share' | 'save'
export type DeliveryError = WriteFileError | 'sharing_unavailable' | 'cancelled' | 'already_running'
export type DeliveryResult = Result<null, DeliveryError>

interface DeliveryState {
  /** Set from the tap until the share sheet or the directory picker has closed. */
  activeMethod: DeliveryMethod | null
  /** Set while a slow job builds the file. */
  progress: number | null
}

/** Builds one file at a time and hands it to the share sheet or to a directory of the user's. */
export interface FileDeliveryStore extends Omit<StoreApi<DeliveryState>, 'setState'> {
  deliverFile: (job: Job<OutputFile>, method: DeliveryMethod) => Promise<DeliveryResult>
  /** Stops building the file. It has no effect once the file is built. */
  cancelDelivery: () => void
}

const IDLE_STATE: DeliveryState = { activeMethod: null, progress: null }

export function createFileDeliveryStore(files: Pick<Files, 'shareFile' | 'saveFile'>): FileDeliveryStore {
  const { setState, ...store } = createStore<DeliveryState>(() => IDLE_STATE)
  let abortController: AbortController | undefined

  async function deliverFile(job: Job<OutputFile>, method: DeliveryMethod): Promise<DeliveryResult> {
    if (store.getState().activeMethod) {
      return createFailure('already_running')
    }
    abortController = new AbortController()
    setState({ activeMethod: method })
    try {
      const file = await runInSlices(job, { signal: abortController.signal, onProgress: progress => setState({ progress }) })
      if (!file) {
        return createFailure('cancelled')
      }
      setState({ progress: null })
      return method === 'share' ? await files.shareFile(file) : await files.saveFile(file)
    }
    finally {
      setState(IDLE_STATE)
    }
  }

  return { ...store, deliverFile, cancelDelivery: () => abortController?.abort() }
}
