import { useLog } from './use-log'

import type { ForecastSource } from '@/domain/forecast/simulate-feeding'

export function useForecastSource(): ForecastSource {
  const bags = useLog(log => log.bags)
  const pitcher = useLog(log => log.pitcher)
  const settings = useLog(log => log.settings)
  return { bags, pitcher, settings }
}
