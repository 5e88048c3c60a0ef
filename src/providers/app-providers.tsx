import { useEffect } from 'react'
import { useStore } from 'zustand'

import { createFormatter } from '@/domain/format/formatter'
import { getLocalDayKey } from '@/domain/time'
import { startSubscribers } from '@/stores/subscribers/start-subscribers'

import { FormatterContext, ServicesContext, StoresContext } from './contexts'
import { ThemeProvider } from './theme-provider'

import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'
import type { ReactNode } from 'react'

interface AppProvidersProps {
  services: Services
  stores: Stores
  children: ReactNode
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactNode {
  const theme = useStore(stores.logStore, state => state.log.settings.theme)
  const unit = useStore(stores.logStore, state => state.log.settings.unit)
  const calendarDay = useStore(stores.clockStore, state => getLocalDayKey(state.nowMs, 0))
  const locale = useStore(stores.localeStore)

  useEffect(() => startSubscribers(stores, services), [services, stores])

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <FormatterContext value={createFormatter(locale, unit, calendarDay)}>
          <ThemeProvider preference={theme} appearance={services.appearance}>{children}</ThemeProvider>
        </FormatterContext>
      </StoresContext>
    </ServicesContext>
  )
}
