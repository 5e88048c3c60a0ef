import { useState } from 'react'

import { closeScreen } from './navigation'
import { useLog } from './use-log'

import type { Log } from '@/domain/log/log'

/**
 * The log for a form that previews its own effect. After `closeForm`, it stays at its value before
 * the save, so the preview does not draw the same milk again while the screen animates out.
 */
export function useFormLog(): { log: Log, closeForm: () => void } {
  const currentLog = useLog(log => log)
  const [retainedLog, setRetainedLog] = useState<Log | null>(null)

  function closeForm(): void {
    setRetainedLog(currentLog)
    closeScreen()
  }

  return { log: retainedLog ?? currentLog, closeForm }
}
