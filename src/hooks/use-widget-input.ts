import { useShallow } from 'zustand/react/shallow'

import { selectWidgetInput } from '@/domain/shortcuts/widget-snapshot'

import { useDevice } from './use-device'
import { useFormatter } from './use-formatter'
import { useLog } from './use-log'

import type { WidgetInput } from '@/domain/shortcuts/widget-snapshot'

export function useWidgetInput(): WidgetInput {
  const device = useDevice()
  const { locale } = useFormatter()
  return useLog(useShallow(log => selectWidgetInput(log, device, locale)))
}
