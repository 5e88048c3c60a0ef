import { createStore } from 'zustand/vanilla'

import type { StoreApi } from 'zustand/vanilla'

interface StepState<Step> {
  step: Step
  /** Set while the step runs a slow job. */
  progress: number | null
}

export type StepStore<Step> = Omit<StoreApi<StepState<Step>>, 'setState'>

interface StepController<Step> {
  store: StepStore<Step>
  /** Aborts the work of the previous step, and returns the signal for the work of `step`. */
  enterStep: (step: Step) => AbortSignal
  reportProgress: (progress: number) => void
}

/** Holds the state of a task with several cancellable steps. */
export function createStepController<Step>(initialStep: Step): StepController<Step> {
  const { setState, ...store } = createStore<StepState<Step>>(() => ({ step: initialStep, progress: null }))
  let abortController = new AbortController()

  function enterStep(step: Step): AbortSignal {
    abortController.abort()
    abortController = new AbortController()
    setState({ step, progress: null })
    return abortController.signal
  }

  return { store, enterStep, reportProgress: progress => setState({ progress }) }
}
